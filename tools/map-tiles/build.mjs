import { writeFile } from 'node:fs/promises'

import { buildPlaces } from './places.mjs'
import { buildTileSet } from './tiles.mjs'

const OUTPUT_DIRECTORY = new URL('../../src/assets/map/', import.meta.url)

async function writeJson(fileName, value) {
  const json = `${JSON.stringify(value)}\n`
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), json)
  console.log(`${fileName}: ${Buffer.byteLength(json)} bytes`)
}

await writeJson('tiles.json', await buildTileSet())
await writeJson('places.json', buildPlaces())
