import type { Constitution, LoadedContent } from '@/types/content';

import { checkIntegrity } from './checkIntegrity';

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function createConstitution(content: LoadedContent): Constitution {
  const { asset } = content;
  return {
    ...asset,
    articlesById: indexById(asset.articles),
    partsById: indexById(asset.parts),
    sectionsById: indexById(asset.sections),
    topicsById: indexById(asset.topics),
    integrityErrors: checkIntegrity(content),
  };
}
