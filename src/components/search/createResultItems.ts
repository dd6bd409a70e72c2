import type { Href } from 'expo-router';

import {
  formatShortCitation,
  formatShortPinpointCitation,
} from '@/services/citation/formatCitation';
import { describeNoteSection } from '@/services/format/describeNoteSection';
import { formatCount } from '@/services/format/formatCount';
import { getCitationHref, getNoteHref, getReaderHref } from '@/services/navigation/routes';
import type { CitationTarget } from '@/types/citation';
import type { Constitution, Section } from '@/types/content';
import type { BestMatch, NoteMatch, PanelResults, Snippet } from '@/types/search';

/** Limits the note rows that precede the text matches. */
const COLLAPSED_NOTE_COUNT = 3;

export interface ShortcutItem {
  kind: 'citation' | 'bestMatch';
  title: string;
  detail: string;
  href: Href;
}

export type ResultItem =
  | ShortcutItem
  | { kind: 'heading'; title: string }
  | { kind: 'message'; message: string }
  | { kind: 'note'; citation: string; caption: string; snippet: Snippet; href: Href }
  | { kind: 'text'; section: Section; queryText: string; href: Href }
  | { kind: 'moreNotes' | 'hiddenMatches'; label: string };

function describeTarget(
  constitution: Constitution,
  target: CitationTarget,
): Pick<ShortcutItem, 'title' | 'detail'> {
  const section = constitution.sectionsById.get(target.id);
  if (target.kind === 'section' && section) {
    const title =
      target.paragraphIndex === null
        ? formatShortCitation(section)
        : formatShortPinpointCitation(section, target.paragraphIndex);
    return { title, detail: section.caption };
  }
  const division =
    constitution.partsById.get(target.id) ?? constitution.articlesById.get(target.id);
  return { title: `Article ${target.id}`, detail: division?.title ?? '' };
}

function createBestMatchItem({ section, topic }: BestMatch, query: string): ShortcutItem {
  const citation = formatShortCitation(section);
  return {
    kind: 'bestMatch',
    title: section.caption,
    detail: topic ? `${citation} · Topic: ${topic.label}` : citation,
    href: getReaderHref(section.id, { query }),
  };
}

function createNoteItems(
  constitution: Constitution,
  matches: NoteMatch[],
  isExpanded: boolean,
): ResultItem[] {
  const visibleMatches = isExpanded ? matches : matches.slice(0, COLLAPSED_NOTE_COUNT);
  const items = visibleMatches.map(({ sectionId, snippet }): ResultItem => ({
    kind: 'note',
    ...describeNoteSection(constitution, sectionId),
    snippet,
    href: getNoteHref(constitution, sectionId),
  }));
  const remainingCount = matches.length - visibleMatches.length;
  if (remainingCount === 0) return items;
  return [
    ...items,
    { kind: 'moreNotes', label: `Show ${formatCount(remainingCount, 'more note')}` },
  ];
}

function createGroup(title: string, items: ResultItem[]): ResultItem[] {
  return items.length > 0 ? [{ kind: 'heading', title }, ...items] : [];
}

/** Flattens the result groups into the rows of one list, in display order. */
export function createResultItems(
  constitution: Constitution,
  results: PanelResults,
  isNoteGroupExpanded: boolean,
): ResultItem[] {
  const { queryText, citation, bestMatches, noteMatches, textMatches } = results;
  const citationItems = citation.targets.map((target): ResultItem => ({
    kind: 'citation',
    ...describeTarget(constitution, target),
    href: getCitationHref(constitution, target),
  }));
  if (citation.message !== null) citationItems.push({ kind: 'message', message: citation.message });

  const bestMatchItems = bestMatches.map((match) => createBestMatchItem(match, queryText));
  const noteItems = createNoteItems(constitution, noteMatches, isNoteGroupExpanded);
  const textItems = textMatches.map(({ section }): ResultItem => ({
    kind: 'text',
    section,
    queryText,
    href: getReaderHref(section.id, { query: queryText }),
  }));

  const items = [
    ...createGroup('Go to', citationItems),
    ...createGroup('Best matches', bestMatchItems),
    ...createGroup('Your notes', noteItems),
    ...createGroup(`In the text · ${formatCount(textMatches.length, 'section')}`, textItems),
  ];
  const hiddenCount = results.hiddenMatchCount + results.hiddenNoteCount;
  if (items.length === 0 || hiddenCount === 0) return items;
  return [...items, { kind: 'hiddenMatches', label: `${hiddenCount} more in All` }];
}
