import type { Topic } from '@/types/content';

import type { TopicEntry } from './editorialData';

/** Labels that differ only in case, diacritics or punctuation get the same id. */
export function createTopicId(label: string): string {
  const words = label
    .normalize('NFD')
    .replace(/[\p{M}’']/gu, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  return (words ?? []).join('-');
}

/** Returns the topics in word-by-word alphabetical order. */
export function createTopics(entries: TopicEntry[]): Topic[] {
  return entries
    .map((entry) => ({ id: createTopicId(entry.label), letter: entry.label.charAt(0), ...entry }))
    .sort((first, second) => (first.id < second.id ? -1 : 1));
}
