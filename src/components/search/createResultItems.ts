import type { Href } from 'expo-router';

import type { PanelResults } from '@/hooks/useSearch';
import {
  formatShortCitation,
  formatShortPinpointCitation,
} from '@/services/citation/formatCitation';
import { describeNoteSection } from '@/services/format/describeNoteSection';
import { formatCount } from '@/services/format/formatCount';
import { getCitationHref, getNoteHref, getReaderHref } from '@/services/navigation/routes';
import type { CitationTarget } from '@/types/citation';
import type { Constitution, Section } from '@/types/content';
import type { BestMatch, Snippet } from '@/types/search';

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
  | { kind: 'hiddenMatches'; count: number };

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

function createGroup(title: string, items: ResultItem[]): ResultItem[] {
  return items.length > 0 ? [{ kind: 'heading', title }, ...items] : [];
}

/** Flattens the result groups into the rows of one list, in display order. */
export function createResultItems(constitution: Constitution, results: PanelResults): ResultItem[] {
  const { queryText, citation, bestMatches, noteMatches, textMatches, hiddenMatchCount } = results;
  const citationItems = citation.targets.map((target): ResultItem => ({
    kind: 'citation',
    ...describeTarget(constitution, target),
    href: getCitationHref(constitution, target),
  }));
  if (citation.message !== null) citationItems.push({ kind: 'message', message: citation.message });

  const bestMatchItems = bestMatches.map((match) => createBestMatchItem(match, queryText));
  const noteItems = noteMatches.map(({ sectionId, snippet }): ResultItem => ({
    kind: 'note',
    ...describeNoteSection(constitution, sectionId),
    snippet,
    href: getNoteHref(constitution, sectionId),
  }));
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
  if (items.length > 0 && hiddenMatchCount > 0)
    items.push({ kind: 'hiddenMatches', count: hiddenMatchCount });
  return items;
}
