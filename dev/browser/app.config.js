const { version } = require('../../package.json')

module.exports = {
  name: 'Medivi',
  slug: 'medivi',
  scheme: 'medivi',
  version,
  platforms: ['web'],
}
