import type { Constitution, Section, Topic } from '@/types/content';

import { normalizeText } from './words/normalizeText';
import { FILLER_WORDS } from './words/stopWords';

/** A topic, or the caption of one section. */
export interface Subject {
  topic: Topic | null;
  /** Section positions; the governing section is first. */
  positions: number[];
  /** The id of its label or caption. Its aliases have the ids that follow. */
  firstPhraseId: number;
}

/** Where a word occurs. Both lists ascend and have no duplicates. */
export interface Postings {
  phraseIds: number[];
  /** Sections whose text, Article title or part title has the word. */
  positions: number[];
  /** The word's contribution to `phraseWeights`. */
  weight: number;
}

/** An inverted index of phrases (labels, aliases and captions) and section texts. */
export interface WordIndex {
  sectionCount: number;
  /** The topics in A–Z order, then the captions. */
  subjects: Subject[];
  /** Indexed by phrase id. */
  phraseTexts: string[];
  phraseSubjectIds: number[];
  phraseWeights: Float32Array;
  postingsByWord: Map<string, Postings>;
  /** The keys of `postingsByWord`, sorted. */
  vocabulary: string[];
}

export function computeInverseFrequency(matchCount: number, totalCount: number): number {
  return Math.log(1 + totalCount / (matchCount + 1));
}

function addPostings(
  postingsByWord: Map<string, Postings>,
  normalizedText: string,
  listName: 'phraseIds' | 'positions',
  id: number,
): void {
  new Set(normalizedText.split(' ')).forEach((word) => {
    let postings = postingsByWord.get(word);
    if (!postings) {
      postings = { phraseIds: [], positions: [], weight: 0 };
      postingsByWord.set(word, postings);
    }
    postings[listName].push(id);
  });
}

function getTitles({ articlesById, partsById }: Constitution, section: Section): string {
  const article = articlesById.get(section.articleId ?? '');
  const part = partsById.get(section.partId ?? '');
  return [article?.title, part?.title].join(' ');
}

export function buildWordIndex(constitution: Constitution, normalizedTexts: string[]): WordIndex {
  const { sections, sectionsById, topics } = constitution;
  const subjects: Subject[] = [];
  const phraseTexts: string[] = [];
  const phraseSubjectIds: number[] = [];
  const postingsByWord = new Map<string, Postings>();

  const addSubject = (topic: Topic | null, positions: number[], phrases: string[]): void => {
    const firstPhraseId = phraseSubjectIds.length;
    for (const phrase of phrases) {
      addPostings(postingsByWord, normalizeText(phrase), 'phraseIds', phraseSubjectIds.length);
      phraseSubjectIds.push(subjects.length);
    }
    phraseTexts.push(...phrases);
    subjects.push({ topic, positions, firstPhraseId });
  };

  for (const topic of topics) {
    const positions = topic.sectionIds.flatMap((id) => sectionsById.get(id)?.position ?? []);
    addSubject(topic, positions, [topic.label, ...topic.aliases]);
  }
  for (const section of sections) {
    const { position } = section;
    addSubject(null, [position], [section.caption]);
    const titles = normalizeText(getTitles(constitution, section));
    addPostings(postingsByWord, `${titles} ${normalizedTexts[position]}`, 'positions', position);
  }
  postingsByWord.delete('');

  const phraseWeights = new Float32Array(phraseSubjectIds.length);
  postingsByWord.forEach((postings, word) => {
    if (FILLER_WORDS.has(word)) return;
    postings.weight = computeInverseFrequency(postings.phraseIds.length, phraseWeights.length);
    postings.phraseIds.forEach((id) => {
      phraseWeights[id] = (phraseWeights[id] ?? 0) + postings.weight;
    });
  });

  return {
    sectionCount: sections.length,
    subjects,
    phraseTexts,
    phraseSubjectIds,
    phraseWeights,
    postingsByWord,
    vocabulary: [...postingsByWord.keys()].sort(),
  };
}
