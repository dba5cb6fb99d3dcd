const path = require('node:path')
const { getConfig } = require('expo/config')

// The development build's own config, read from the repository root.
const { name, slug, scheme, version, extra } = getConfig(
  path.join(__dirname, '../..'),
).exp

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle: 'light',
  platforms: ['ios', 'android'],
  extra: { ...extra, usesFakeCard: process.env.MEDIVI_FAKE_CARD === '1' },
}
