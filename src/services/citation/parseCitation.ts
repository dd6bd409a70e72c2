import { buildClauseTrees, type ClauseNode } from './buildClauseTrees';
import type { Division, PinpointStep, Reference, Token } from './citationSyntax';

function collectPinpoint({ children }: ClauseNode): PinpointStep[] {
  const steps = children.flatMap(({ clause }) =>
    clause.kind === 'paragraph' ? clause.pinpoint : [],
  );
  // Of "par. 1 and par. 2" the first counts, and "subpar. (a), par. 2" is in reverse order.
  return [
    steps.find(({ kind }) => kind !== 'letter'),
    steps.find(({ kind }) => kind === 'letter'),
  ].filter((step) => step !== undefined);
}

function createSectionReferences(node: ClauseNode, division: Division): Reference[] {
  if (node.clause.kind !== 'section') return [];
  return node.clause.items.map(({ sectionRange, pinpoint }, index, items) => {
    const isParagraphFirst = node.children.some((child) => child.index < node.index);
    const isBesideParagraph = index === (isParagraphFirst ? 0 : items.length - 1);
    return {
      kind: 'provision',
      ...division,
      sectionRange,
      pinpoint: isBesideParagraph ? [...pinpoint, ...collectPinpoint(node)] : pinpoint,
    };
  });
}

function createReferences(node: ClauseNode): Reference[] {
  const { clause, children } = node;
  if (clause.kind === 'preamble') return [clause];
  if (clause.kind !== 'division') {
    return createSectionReferences(node, { articleRange: null, partLetter: null });
  }
  return clause.divisions.flatMap((division): Reference[] => {
    const references = children.flatMap((child) => createSectionReferences(child, division));
    const canStandAlone =
      clause.form === 'keyword' || (clause.form === 'bare' && division.partLetter !== null);
    if (references.length > 0 || !canStandAlone) return references;
    return [
      { kind: 'provision', ...division, sectionRange: null, pinpoint: collectPinpoint(node) },
    ];
  });
}

/** Extends the second citation of "III-1 to III-5" back to the first, within one Article or part. */
function extendRange(start: Reference | undefined, end: Reference): Reference {
  if (start?.kind !== 'provision' || end.kind !== 'provision') return end;
  const isSameDivision =
    start.articleRange?.first === end.articleRange?.first && start.partLetter === end.partLetter;
  if (!isSameDivision || !start.sectionRange || !end.sectionRange) return end;
  const first = Math.min(start.sectionRange.first, end.sectionRange.first);
  return { ...end, sectionRange: { first, last: end.sectionRange.last } };
}

export function parseCitation(tokens: Token[]): Reference[] {
  const references: Reference[] = [];
  for (const rootNode of buildClauseTrees(tokens)) {
    const isRangeEnd = [rootNode, ...rootNode.children].some((node) => node.isRangeEnd);
    const rangeStart = isRangeEnd ? references.at(-1) : undefined;
    references.push(...createReferences(rootNode).map((end) => extendRange(rangeStart, end)));
  }
  return references;
}
