import { formatCount } from '@/services/format/formatCount';
import type { CitationTarget } from '@/types/citation';
import type { Article, Constitution, Part, Section } from '@/types/content';

import type { NumberRange, PinpointStep, ProvisionReference, Reference } from './citationSyntax';
import { resolvePinpoint } from './resolvePinpoint';

/** A target, or the user-facing reason that there is none. */
export type Resolution = CitationTarget | { kind: 'error'; message: string };

function isInRange(value: number | null, { first, last }: NumberRange): boolean {
  return value !== null && value >= first && value <= last;
}

function validateRange(range: NumberRange, maximum: number, message: string): Resolution[] {
  return range.first < 1 || range.last > maximum ? [{ kind: 'error', message }] : [];
}

/** A missing pinpoint is an error only when none of the candidate sections has it. */
function resolveSections(sections: Section[], pinpoint: PinpointStep[]): Resolution[] {
  const results = sections.map((section) => ({
    id: section.id,
    ...resolvePinpoint(section, pinpoint),
  }));
  const targets = results.map(({ id, paragraphIndex }): Resolution => ({
    kind: 'section',
    id,
    paragraphIndex,
  }));
  const firstMessage = results[0]?.message;
  if (!firstMessage || results.some(({ message }) => message === null)) return targets;
  const message = results.length > 1 ? 'None of these sections has that paragraph' : firstMessage;
  return [...targets, { kind: 'error', message }];
}

/** The error message is `messagePrefix` followed by the highest section number. */
function resolveSectionRange(
  candidates: Section[],
  sectionRange: NumberRange,
  pinpoint: PinpointStep[],
  messagePrefix: string,
): Resolution[] {
  // Article I's only section has no number, and is commonly cited as Section 1.
  const defaultNumber = candidates.length === 1 ? 1 : null;
  const sections = candidates.filter(({ number }) =>
    isInRange(number ?? defaultNumber, sectionRange),
  );
  const maximum = Math.max(...candidates.map(({ number }) => number ?? 1));
  return [
    ...resolveSections(sections, pinpoint),
    ...validateRange(sectionRange, maximum, `${messagePrefix} ${formatCount(maximum, 'section')}`),
  ];
}

/** Reads the letter of "Art. IX, Sec. 2(C)" as the part. In "Sec. 2(1)(a)" it is a sub-item. */
function movePinpointLetterToPart(reference: ProvisionReference): ProvisionReference {
  const [firstStep, ...pinpoint] = reference.pinpoint;
  if (reference.partLetter !== null || firstStep?.kind !== 'letter') return reference;
  return { ...reference, partLetter: firstStep.letter.toUpperCase(), pinpoint };
}

function describeParts(article: Article, parts: Part[]): string {
  return parts.length === 0
    ? `Article ${article.numeral} has no lettered parts`
    : `Article ${article.numeral} has parts ${parts[0]?.letter} to ${parts.at(-1)?.letter}`;
}

function resolveInArticle(
  constitution: Constitution,
  article: Article,
  reference: ProvisionReference,
): Resolution[] {
  const parts = constitution.parts.filter(
    ({ articleId, letter }) => articleId === article.id && letter !== null,
  );
  const { partLetter, sectionRange, pinpoint } =
    parts.length > 0 ? movePinpointLetterToPart(reference) : reference;
  const part = parts.find(({ letter }) => letter === partLetter);
  if (partLetter !== null && !part) {
    return [{ kind: 'error', message: describeParts(article, parts) }];
  }
  const sections = constitution.sections.filter(({ articleId, partId }) =>
    part ? partId === part.id : articleId === article.id,
  );
  if (sectionRange) {
    const messagePrefix =
      parts.length > 0 && !part
        ? `No part of Article ${article.numeral} has more than`
        : `Article ${part?.id ?? article.numeral} has`;
    return resolveSectionRange(sections, sectionRange, pinpoint, messagePrefix);
  }
  if (part) return [{ kind: 'part', id: part.id }];
  const isUnnumbered = sections.every(({ number }) => number === null);
  return isUnnumbered ? resolveSections(sections, pinpoint) : [{ kind: 'article', id: article.id }];
}

/** Filters the content by the reference's ranges, so the size of a range does not affect the cost. */
export function resolveReference(constitution: Constitution, reference: Reference): Resolution[] {
  const { articles, parts, sections } = constitution;
  if (reference.kind === 'preamble') {
    return resolveSections(
      sections.filter(({ articleId }) => articleId === null),
      [],
    );
  }
  const { articleRange, partLetter, sectionRange, pinpoint } = reference;
  if (!articleRange && partLetter === null && sectionRange) {
    return resolveSectionRange(sections, sectionRange, pinpoint, 'No Article has more than');
  }
  const resolutions = articles
    .filter(({ id, order }) =>
      articleRange
        ? isInRange(order, articleRange)
        : parts.some(({ articleId, letter }) => articleId === id && letter !== null),
    )
    .flatMap((article) => resolveInArticle(constitution, article, reference));
  if (!articleRange) return resolutions;
  const message = `The Constitution has ${formatCount(articles.length, 'Article')}`;
  return [...resolutions, ...validateRange(articleRange, articles.length, message)];
}
