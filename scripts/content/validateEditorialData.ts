import { countOccurrences } from './applyErrata';
import { createTopicId } from './createTopics';
import type { EditorialData } from './editorialData';
import type { SourceSection } from './parseSource';

type SectionTexts = ReadonlyMap<string, string>;

function findDuplicates(values: string[], getKey: (value: string) => string = String): string[] {
  const keys = values.map(getKey);
  return values.filter((value, index) => keys.indexOf(getKey(value)) !== index);
}

function* findCaptionErrors({ captions }: EditorialData, texts: SectionTexts): Generator<string> {
  for (const sectionId of Object.keys(captions)) {
    if (!texts.has(sectionId)) {
      yield `Unknown sectionId "${sectionId}". Correct it in content/captions/.`;
    }
  }
  for (const sectionId of texts.keys()) {
    if (!captions[sectionId]) {
      yield `Section "${sectionId}" has no caption. Add one in content/captions/.`;
    }
  }
}

function* findCrossReferenceErrors(data: EditorialData, texts: SectionTexts): Generator<string> {
  const fix = 'Correct it in content/cross-references.json.';
  for (const { sectionId, phrase, targetId } of data.crossReferences) {
    if (!texts.has(targetId)) yield `Unknown targetId "${targetId}". ${fix}`;
    const text = texts.get(sectionId);
    if (text === undefined) {
      yield `Unknown sectionId "${sectionId}". ${fix}`;
    } else if (countOccurrences(text, phrase) !== 1) {
      yield `Cross-reference phrase "${phrase}" must occur exactly once in "${sectionId}". ${fix}`;
    }
  }
}

function* findTopicErrors({ topics }: EditorialData, texts: SectionTexts): Generator<string> {
  const fix = 'Correct it in content/topics/.';
  const labels = topics.map((topic) => topic.label);
  for (const label of findDuplicates(labels, createTopicId)) {
    yield `Duplicate topic label "${label}". Merge the topics in content/topics/.`;
  }
  for (const { label, sectionIds, aliases } of topics) {
    for (const sectionId of sectionIds) {
      if (!texts.has(sectionId)) {
        yield `Unknown sectionId "${sectionId}" in topic "${label}". ${fix}`;
      }
    }
    for (const value of findDuplicates([...sectionIds, ...aliases])) {
      yield `Topic "${label}" lists "${value}" twice. ${fix}`;
    }
  }
  const indexedSectionIds = new Set(topics.flatMap((topic) => topic.sectionIds));
  for (const sectionId of texts.keys()) {
    if (!indexedSectionIds.has(sectionId)) {
      yield `Section "${sectionId}" has no topic. Add one in content/topics/.`;
    }
  }
}

/** Throws one error that lists every inconsistency between `data` and `sections`. */
export function validateEditorialData(data: EditorialData, sections: SourceSection[]): void {
  const texts = new Map(sections.map((section) => [section.id, section.text]));
  const errors = [
    ...findCaptionErrors(data, texts),
    ...findCrossReferenceErrors(data, texts),
    ...findTopicErrors(data, texts),
  ];
  if (errors.length > 0) throw new Error(errors.join('\n'));
}
