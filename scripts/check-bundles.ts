// Exports the production bundles, and fails if one holds dev or test code or is too large.
import { execFileSync } from 'node:child_process'
import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const OUTPUT_DIRECTORY = 'dist'
const MAX_BYTECODE_BYTES = 7_000_000
const PRODUCTION_ENTRY = '/index.ts'
const DEV_SOURCE = /^\/(dev|test)\//

function exportBundles(): void {
  execFileSync(
    'expo',
    ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        APP_VARIANT: 'production',
        EXPO_OFFLINE: '1',
        MEDIVI_API_URL: 'https://api.medivi.example',
        MEDIVI_DOWNLOAD_URL: 'https://medivi.example/app',
      },
    },
  )
}

function readJson(file: string) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'))
}

function findProblems(platform: string): string[] {
  const bundle: string = readJson('metadata.json').fileMetadata[platform].bundle
  const sources: string[] = readJson(`${bundle}.map`).sources
  const byteCount = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size
  console.log(
    `${platform}: ${byteCount} bytes of Hermes bytecode, ${sources.length} sources`,
  )

  const problems = sources
    .filter(source => DEV_SOURCE.test(source))
    .map(source => `holds ${source}`)
  if (!sources.includes(PRODUCTION_ENTRY)) {
    problems.push(
      `does not list ${PRODUCTION_ENTRY}, so its source paths cannot be checked`,
    )
  }
  if (byteCount > MAX_BYTECODE_BYTES)
    problems.push(`exceeds ${MAX_BYTECODE_BYTES} bytes`)
  return problems.map(problem => `The ${platform} bundle ${problem}`)
}

exportBundles()
for (const problem of ['ios', 'android'].flatMap(findProblems)) {
  console.error(problem)
  process.exitCode = 1
}
