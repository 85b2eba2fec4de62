/** Writes openapi.json and the app's API types. With --check, fails if either is stale. */
import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'

import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript'
import { format } from 'prettier'

import prettierConfig from '../prettier.config.js'
import { createOpenApiDocument } from '../src/openapi.ts'

const DOCUMENT_PATH = path.join(import.meta.dirname, '../openapi.json')
const TYPES_PATH = path.join(import.meta.dirname, '../../platform/api-types.d.ts')

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } })

async function updateFile(filepath: string, source: string): Promise<void> {
  const expectedContent = await format(source, { ...prettierConfig, filepath })
  if (existsSync(filepath) && readFileSync(filepath, 'utf8') === expectedContent) return

  if (options.check) {
    console.error(`${filepath} is stale. Run \`npm run generate\` in server/.`)
    process.exitCode = 1
  } else {
    writeFileSync(filepath, expectedContent)
  }
}

const document = JSON.stringify(createOpenApiDocument())
await updateFile(DOCUMENT_PATH, document)
await updateFile(TYPES_PATH, COMMENT_HEADER + astToString(await openapiTS(document)))
