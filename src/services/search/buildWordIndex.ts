import type { Constitution } from '@/types/content';

import { normalizeText } from './words/normalizeText';

export interface WordIndex {
  postings: Map<string, number[]>;
  vocabulary: string[];
  phrases: string[];
  topicIndexes: number[];
}

export function buildWordIndex(constitution: Constitution, _texts: string[]): WordIndex {
  const postings = new Map<string, number[]>();
  const phrases: string[] = [];
  const topicIndexes: number[] = [];
  constitution.topics.forEach((topic, topicIndex) => {
    for (const phrase of [topic.label, ...topic.aliases]) {
      for (const word of normalizeText(phrase).split(' ')) {
        const phraseIds = postings.get(word);
        if (phraseIds) phraseIds.push(phrases.length);
        else postings.set(word, [phrases.length]);
      }
      phrases.push(phrase);
      topicIndexes.push(topicIndex);
    }
  });
  return { postings, vocabulary: [...postings.keys()].sort(), phrases, topicIndexes };
}
