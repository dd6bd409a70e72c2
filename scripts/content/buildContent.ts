import path from 'node:path';
import * as v from 'valibot';

import { readJsonFile } from '../readJsonFile';
import { createContentAsset } from './createContentAsset';
import { readEditorialData } from './editorialData';
import { obtainSource } from './obtainSource';
import { writeFileAtomically } from './writeFileAtomically';

export const CONTENT_ASSET_PATH = 'assets/content/constitution.json';

const sourceDescriptorSchema = v.object({ url: v.string(), sha256: v.string() });

export async function buildContent(
  projectDirectory: string,
  overrideLocation: string | undefined,
): Promise<void> {
  const contentDirectory = path.join(projectDirectory, 'content');
  const sourceText = await obtainSource({
    ...readJsonFile(path.join(contentDirectory, 'source.json'), sourceDescriptorSchema),
    cachePath: path.join(contentDirectory, 'source/constitution.md'),
    siblingPath: path.join(projectDirectory, '../shared/content/constitution.md'),
    overrideLocation,
  });
  const asset = createContentAsset(sourceText, readEditorialData(contentDirectory));
  await writeFileAtomically(path.join(projectDirectory, CONTENT_ASSET_PATH), JSON.stringify(asset));
}
