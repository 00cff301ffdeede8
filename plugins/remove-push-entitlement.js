const { withEntitlementsPlist } = require('expo/config-plugins');

/** Reminders are local. This plugin must be listed before expo-notifications, which adds the entitlement. */
module.exports = function removePushEntitlement(config) {
  return withEntitlementsPlist(config, (plistConfig) => {
    delete plistConfig.modResults['aps-environment'];
    return plistConfig;
  });
};
