import { readFileSync } from 'node:fs';

import { CONSTITUTION_SECTION_COUNT } from '@/services/content/checkIntegrity';
import { createConstitution } from '@/services/content/createConstitution';
import type { Constitution, ContentAsset } from '@/types/content';

import { CONTENT_ASSET_PATH } from './buildContent';

/** Loads the output of `npm run build:content`, for scripts and content tests. */
export function readBuiltConstitution(): Constitution {
  const asset = JSON.parse(readFileSync(CONTENT_ASSET_PATH, 'utf8')) as ContentAsset;
  return createConstitution({ asset, expectedSectionCount: CONSTITUTION_SECTION_COUNT });
}
