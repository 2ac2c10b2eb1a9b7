const { withEntitlementsPlist } = require("expo/config-plugins");

/** expo-notifications claims iOS's push entitlement, but Daykeel's reminders are all local. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
