// expo-notifications asks for push on iOS. The reminder is local, and a free Apple account cannot sign for push.
const { withEntitlementsPlist } = require('expo/config-plugins');

module.exports = (config) =>
  withEntitlementsPlist(config, (changed) => {
    delete changed.modResults['aps-environment'];
    return changed;
  });
