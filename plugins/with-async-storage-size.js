const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/**
 * Sets the capacity of AsyncStorage on Android. Every write fails above the default of 6 MB.
 * @type {import("expo/config-plugins").ConfigPlugin<{ megabytes: number }>}
 */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults =
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        gradleConfig.modResults,
        "AsyncStorage_db_size_in_MB",
        String(megabytes),
      );
    return gradleConfig;
  });
};
