import { statSync } from 'node:fs';
import * as v from 'valibot';

import { readJsonFile } from './readJsonFile';
import { runCommand } from './runCommand';

const MAX_BUNDLE_BYTES = 5_500_000;
const EXPECTED_FONT_COUNT = 4;
const NON_RELEASE_SOURCE_PATTERN = /^\/(dev|test|scripts)\//;

const platformExportSchema = v.object({
  bundle: v.string(),
  assets: v.array(v.object({ ext: v.string() })),
});
const metadataSchema = v.object({
  fileMetadata: v.object({ ios: platformExportSchema, android: platformExportSchema }),
});
const sourceMapSchema = v.object({
  // Requiring the entry confirms the path format that NON_RELEASE_SOURCE_PATTERN assumes.
  sources: v.pipe(v.array(v.string()), v.includes('/index.tsx')),
});

function checkNativeBundles(): void {
  const { fileMetadata } = readJsonFile('dist/metadata.json', metadataSchema);
  for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
    const byteCount = statSync(`dist/${bundle}`).size;
    if (byteCount > MAX_BUNDLE_BYTES) {
      throw new Error(
        `The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
      );
    }
    const fontCount = assets.filter((asset) => asset.ext === 'ttf').length;
    if (fontCount !== EXPECTED_FONT_COUNT) {
      throw new Error(
        `The ${platform} export has ${fontCount} fonts, expected ${EXPECTED_FONT_COUNT}`,
      );
    }
    const { sources } = readJsonFile(`dist/${bundle}.map`, sourceMapSchema);
    const nonReleaseSource = sources.find((source) => NON_RELEASE_SOURCE_PATTERN.test(source));
    if (nonReleaseSource) throw new Error(`The ${platform} bundle includes "${nonReleaseSource}"`);
    console.log(`${platform}: ${byteCount} bytes, ${fontCount} fonts, release sources only`);
  }
}

runCommand(checkNativeBundles);
