const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** A restore holds two histories of up to 25 MB at once. AsyncStorage's default is 6 MB. */
const DATABASE_SIZE_MB = 128;

module.exports = function withStorageCapacity(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });
};
