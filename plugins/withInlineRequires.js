/**
 * Makes Metro evaluate each module at its first use instead of at its import, which keeps forms
 * and sheets out of the app's start. Imports without bindings still run in order.
 */
function withInlineRequires(metroConfig) {
  metroConfig.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return metroConfig;
}

module.exports = { withInlineRequires };
