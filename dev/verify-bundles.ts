/** The last step of `npm run build`: checks what the exported iOS and Android bundles hold. */

import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist')
const MAX_BUNDLE_BYTES = 8_000_000
/** The two weights of the typeface, and the icon font. */
const MAX_FONT_COUNT = 3
const TOOLING_SOURCE = /^\/?(dev|test|e2e|bench)\/|^(?!.*node_modules).*\.test\./

interface PlatformExport {
  bundle: string
  assets: { ext: string }[]
}

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Content
}

function verifyBundle(platform: string, { bundle, assets }: PlatformExport): void {
  const byteCount = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`)
  const toolingSources = sources.filter((source) => TOOLING_SOURCE.test(source))

  if (!sources.includes('/index.tsx')) {
    throw new Error(`The ${platform} source map must list /index.tsx, relative to the project`)
  }
  if (toolingSources.length > 0) {
    throw new Error(`The ${platform} bundle holds development code: ${toolingSources.join(', ')}`)
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle must be at most ${MAX_BUNDLE_BYTES} bytes, is ${byteCount}`,
    )
  }
  if (fontCount > MAX_FONT_COUNT) {
    throw new Error(
      `The ${platform} export must have at most ${MAX_FONT_COUNT} fonts, has ${fontCount}`,
    )
  }
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(1)} MB, ${fontCount} fonts, no development code`,
  )
}

const { fileMetadata } = readJson<{ fileMetadata: Record<'ios' | 'android', PlatformExport> }>(
  'metadata.json',
)
verifyBundle('iOS', fileMetadata.ios)
verifyBundle('Android', fileMetadata.android)
