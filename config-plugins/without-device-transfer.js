const { mkdir, writeFile } = require('node:fs/promises')
const path = require('node:path')
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins')

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map(domain => `    <exclude domain="${domain}" path="." />`)
  .join('\n')

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`

async function writeRules(config) {
  const directory = path.join(
    config.modRequest.platformProjectRoot,
    'app/src/main/res/xml',
  )
  await mkdir(directory, { recursive: true })
  await writeFile(path.join(directory, 'data_extraction_rules.xml'), RULES)
  return config
}

function referenceRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
    config.modResults,
  )
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules'
  return config
}

/** From Android 12, `allowBackup="false"` no longer keeps app data out of a transfer to a new phone. */
module.exports = function withoutDeviceTransfer(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeRules]),
    referenceRules,
  )
}
