// Writes server/openapi.json and the app's types. With --check it only fails when they are stale.
import { execFileSync } from 'node:child_process'
import { readFileSync, writeFileSync } from 'node:fs'

function runCommand(command: string, args: string[], input?: string): string {
  return execFileSync(command, args, {
    encoding: 'utf8',
    input,
    maxBuffer: Infinity,
  })
}

const openApi = runCommand('scripts/venv', ['python', '-m', 'medivi.openapi'])
const types = runCommand(
  'openapi-typescript',
  ['--default-non-nullable=false'],
  openApi,
)
const files = { 'server/openapi.json': openApi, 'src/api/schema.d.ts': types }

for (const [path, content] of Object.entries(files)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, content)
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is stale. Run: npm run generate:api`)
    process.exitCode = 1
  }
}
