import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { useConstitution } from '@/hooks/useConstitution';
import { useAnnouncement } from '@/hooks/useScreenReader';
import { formatCount, formatCounts } from '@/services/format/formatCount';
import { spacing } from '@/services/theme/metrics';
import type { PanelResults } from '@/types/search';

import { createResultItems } from './createResultItems';
import { type ResultActions, ResultRow } from './ResultRow';

const NO_MATCH_ADVICE = 'Check the spelling, or try fewer words.';

interface ResultListProps extends ResultActions {
  results: PanelResults;
}

function summarizeResults({
  citation,
  bestMatches,
  noteMatches,
  textMatches,
}: PanelResults): string {
  const phrases = [
    citation.targets.length > 0 && formatCount(citation.targets.length, 'citation'),
    citation.message,
    bestMatches.length > 0 && formatCount(bestMatches.length, 'best match', 'best matches'),
    noteMatches.length > 0 && formatCount(noteMatches.length, 'note'),
    textMatches.length > 0 && `${formatCount(textMatches.length, 'section')} in the text`,
  ];
  return phrases.filter(Boolean).join(', ') || 'No matches';
}

function NoResults({ results, onSwitchToAll }: ResultListProps): ReactNode {
  const { scope, hiddenMatchCount, hiddenNoteCount } = results;
  if (scope === 'all') {
    return <EmptyState icon={SearchX} title="No matches" message={NO_MATCH_ADVICE} />;
  }
  const hiddenMatches = formatCounts([hiddenMatchCount, 'section'], [hiddenNoteCount, 'note']);
  return (
    <EmptyState
      icon={SearchX}
      title="No matches in this scope"
      message={hiddenMatches ? `Found ${hiddenMatches} outside it.` : NO_MATCH_ADVICE}
      action={{ label: 'Switch to All', onPress: onSwitchToAll }}
    />
  );
}

export function ResultList(props: ResultListProps): ReactNode {
  const { results, onOpen, onSwitchToAll } = props;
  const searchKey = `${results.scope}:${results.queryText}`;
  const [expandedSearchKey, setExpandedSearchKey] = useState<string | null>(null);
  const items = createResultItems(useConstitution(), results, expandedSearchKey === searchKey);
  useAnnouncement(summarizeResults(results), searchKey);

  if (items.length === 0) return <NoResults {...props} />;
  return (
    <List
      // Deleting a note removes a row without changing `searchKey`, and `List` must not shrink.
      key={`${results.noteMatches.length}:${results.hiddenNoteCount}:${searchKey}`}
      testID="search-results"
      data={items}
      getItemType={(item) => item.kind}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <ResultRow
          item={item}
          onOpen={onOpen}
          onSwitchToAll={onSwitchToAll}
          onExpandNotes={() => setExpandedSearchKey(searchKey)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
});
