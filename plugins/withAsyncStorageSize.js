const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Sets the size limit of AsyncStorage's database on Android, whose default is 6 MB. */
module.exports = function withAsyncStorageSize(appConfig, { sizeMb }) {
  return withGradleProperties(appConfig, (config) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return config;
  });
};
