const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * expo-notifications adds the push entitlement, which a local reminder does not need.
 * Plugins run last to first, so this must be listed before it.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
