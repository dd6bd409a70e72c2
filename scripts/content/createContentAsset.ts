import type { Article, ContentAsset, Section } from '@/types/content';

import { applyErrata } from './applyErrata';
import { createTopics } from './createTopics';
import type { EditorialData } from './editorialData';
import { computeSha256 } from './obtainSource';
import { PART_LETTER_PATTERN, parseSource, type SourceDocument } from './parseSource';
import { splitSentences } from './splitSentences';
import { validateEditorialData } from './validateEditorialData';

const CONTENT_VERSION_LENGTH = 8;

function createArticles({ articles, parts, sections }: SourceDocument): Article[] {
  return articles.map(({ id, title }, index) => ({
    id,
    order: index + 1,
    numeral: id,
    title,
    sectionCount: sections.filter((section) => section.articleId === id).length,
    hasParts: parts.some((part) => part.articleId === id),
  }));
}

function createSections({ sections }: SourceDocument, data: EditorialData): Section[] {
  return sections.map((section, position) => ({
    ...section,
    position,
    sentences: splitSentences(section.text),
    caption: data.captions[section.id] ?? '',
    crossReferences: data.crossReferences
      .filter((reference) => reference.sectionId === section.id)
      .map(({ phrase, targetId }) => ({ phrase, targetId })),
    editionVariants: data.errata
      .filter((erratum) => erratum.targetId === section.id && erratum.isEditionVariant)
      .map(({ sourceText, correctedText }) => ({ sourceText, correctedText })),
  }));
}

export function createContentAsset(sourceText: string, data: EditorialData): ContentAsset {
  const document = applyErrata(parseSource(sourceText), data.errata);
  validateEditorialData(data, document.sections);
  return {
    // Derived from the corrected text alone, so a caption or topic edit leaves it unchanged.
    contentVersion: computeSha256(JSON.stringify(document)).slice(0, CONTENT_VERSION_LENGTH),
    correctionCount: data.errata.length,
    articles: createArticles(document),
    parts: document.parts.map((part) => ({
      ...part,
      title: part.heading.replace(PART_LETTER_PATTERN, ''),
    })),
    sections: createSections(document, data),
    topics: createTopics(data.topics),
  };
}
