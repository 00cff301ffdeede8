const { AndroidConfig } = require('expo/config-plugins');

/** An import briefly holds two histories, which can exceed Android's default of 6 MB. */
module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '50' }],
  'raiseStorageLimit',
);
