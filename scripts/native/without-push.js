const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Reminders are scheduled on the phone, so the push entitlement that two modules add goes.
 * Mods run last to first, which is why app.json lists this plugin before theirs.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
