import { EQUIVALENT_GROUPS, SYNONYM_GROUPS } from './synonymGroups';
import { listNumberSpellings } from '../words/figures';

export interface Synonym {
  /** One or more normalized words. */
  text: string;
  /** True for another spelling or an abbreviation of the same term. */
  isEquivalent: boolean;
}

let synonymsByText: Map<string, Synonym[]> | undefined;

function buildSynonymMap(): Map<string, Synonym[]> {
  const synonymMap = new Map<string, Synonym[]>();
  const addGroup = (group: string[], isEquivalent: boolean): void => {
    const synonyms = group.map((text) => ({ text, isEquivalent }));
    for (const text of group) synonymMap.set(text, synonyms.concat(synonymMap.get(text) ?? []));
  };
  for (const group of [...EQUIVALENT_GROUPS, ...listNumberSpellings()]) addGroup(group, true);
  for (const group of SYNONYM_GROUPS) addGroup(group, false);
  return synonymMap;
}

export function findSynonyms(normalizedText: string): Synonym[] {
  synonymsByText ??= buildSynonymMap();
  return (synonymsByText.get(normalizedText) ?? []).filter(({ text }) => text !== normalizedText);
}
