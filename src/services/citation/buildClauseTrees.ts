import type { Clause, Division, Token } from './citationSyntax';
import { parseClauses } from './parseClauses';
import { TokenStream } from './TokenStream';

/** How strongly the tokens between two clauses separate them. */
const SEPARATION = { of: 0, adjacent: 1, and: 2, semicolon: 3 };

export interface ClauseNode {
  clause: Clause;
  index: number;
  /** A `SEPARATION` value, relative to the preceding node. */
  separation: number;
  /** True when only "to" is between the preceding node and this one. */
  isRangeEnd: boolean;
  parent: ClauseNode | null;
  children: ClauseNode[];
}

function measureGap(gapTokens: Token[]): number {
  if (gapTokens.some(({ kind }) => kind === 'semicolon')) return SEPARATION.semicolon;
  if (gapTokens.some(({ kind }) => kind === 'and' || kind === 'to')) return SEPARATION.and;
  return gapTokens.at(-1)?.kind === 'of' ? SEPARATION.of : SEPARATION.adjacent;
}

function parseNodes(tokens: Token[]): ClauseNode[] {
  const stream = new TokenStream(tokens);
  const nodes: ClauseNode[] = [];
  let gapTokens: Token[] = [];
  for (let token = stream.peekToken(); token; token = stream.peekToken()) {
    const clauses = parseClauses(stream);
    if (!clauses) {
      gapTokens.push(token);
      stream.acceptToken(token.kind);
    }
    for (const clause of clauses ?? []) {
      nodes.push({
        clause,
        index: nodes.length,
        separation: measureGap(gapTokens),
        isRangeEnd: gapTokens.length === 1 && gapTokens[0]?.kind === 'to',
        parent: null,
        children: [],
      });
      gapTokens = [];
    }
  }
  return nodes;
}

function measureSeparation(nodes: ClauseNode[], left: ClauseNode, right: ClauseNode): number {
  if (left.index > right.index) return measureSeparation(nodes, right, left);
  return Math.max(...nodes.slice(left.index + 1, right.index + 1).map((node) => node.separation));
}

/** Chooses between the nearest candidate before `node` and the nearest after it. */
function findParent(
  nodes: ClauseNode[],
  candidates: ClauseNode[],
  node: ClauseNode,
): ClauseNode | null {
  const previous = candidates.findLast(({ index }) => index < node.index);
  const next = candidates.find(({ index }) => index > node.index);
  if (!previous || !next) return previous ?? next ?? null;
  // In "Sec. 1, Art. III, Sec. 2, Art. IV" each parent ends its citation.
  if (previous.children.some(({ index }) => index < previous.index)) return next;
  const isNextCloser =
    measureSeparation(nodes, node, next) < measureSeparation(nodes, previous, node);
  return isNextCloser ? next : previous;
}

function attachChildren(nodes: ClauseNode[], parents: ClauseNode[], kind: Clause['kind']): void {
  for (const node of nodes.filter(({ clause }) => clause.kind === kind)) {
    node.parent = findParent(nodes, parents, node);
    node.parent?.children.push(node);
  }
}

/** Takes the part letter from `names` when `division` has none and is the same Article. */
function applyPartNames(division: Division, names: Division[]): Division[] {
  const partNames = names.filter(
    ({ articleRange }) => !articleRange || articleRange.first === division.articleRange?.first,
  );
  if (division.partLetter !== null || partNames.length === 0) return [division];
  return partNames.map(({ partLetter }) => ({ ...division, partLetter }));
}

/**
 * Merges each name into the numbered Article beside it ("Art. IX, COMELEC", "Art. II, Sec. 12
 * family"), and returns the division nodes that remain.
 */
function mergeDivisionNames(nodes: ClauseNode[]): ClauseNode[] {
  const numberedNodes = nodes.filter(
    ({ clause }) => clause.kind === 'division' && clause.form !== 'name',
  );
  const divisionNodes: ClauseNode[] = [];
  for (const node of nodes) {
    if (node.clause.kind !== 'division') continue;
    const { form, divisions } = node.clause;
    const owner = form === 'name' ? findParent(nodes, numberedNodes, node) : null;
    if (
      owner?.clause.kind === 'division' &&
      measureSeparation(nodes, owner, node) < SEPARATION.and
    ) {
      owner.clause.divisions = owner.clause.divisions.flatMap((division) =>
        applyPartNames(division, divisions),
      );
    } else {
      divisionNodes.push(node);
    }
  }
  return divisionNodes;
}

/** Attaches paragraphs to sections and sections to Articles, and returns the root nodes. */
export function buildClauseTrees(tokens: Token[]): ClauseNode[] {
  const nodes = parseNodes(tokens);
  const divisionNodes = mergeDivisionNames(nodes);
  const sectionNodes = nodes.filter(({ clause }) => clause.kind === 'section');
  attachChildren(nodes, divisionNodes, 'section');
  attachChildren(nodes, sectionNodes.length > 0 ? sectionNodes : divisionNodes, 'paragraph');
  return nodes.filter(({ parent }) => parent === null);
}
