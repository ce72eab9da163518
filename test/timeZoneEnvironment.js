const { TestEnvironment } = require('jest-environment-node');

const ORIGINAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Lets a test set the real `process.env.TZ`; the sandbox's `process.env` is only a copy. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = ORIGINAL_TIME_ZONE;
  }
};
