const { withEntitlementsPlist } = require('expo/config-plugins')

/** expo-notifications always adds the push entitlement, which local alerts do not need. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, modConfig => {
    delete modConfig.modResults['aps-environment']
    return modConfig
  })
}
