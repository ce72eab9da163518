const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always adds the push entitlement, but every reminder is a local notification. */
module.exports = function withoutPushEntitlement(appConfig) {
  return withEntitlementsPlist(appConfig, (config) => {
    delete config.modResults['aps-environment'];
    return config;
  });
};
