import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Card, getCardEdges } from '@/components/ui/Card';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useUnreadableDataMessage } from '@/hooks/useUnreadableData';
import { scrollContentStyle, spacing } from '@/services/theme/metrics';

interface UserDataListProps<Item> {
  items: Item[];
  renderRow: (item: Item) => ReactNode;
  emptyState: Pick<EmptyStateProps, 'icon' | 'title' | 'message'>;
}

const BROWSE_ACTION = { label: 'Browse Articles', onPress: () => router.navigate('/') };

function ListHeader(): ReactNode {
  const message = useUnreadableDataMessage();
  return (
    <View style={[styles.header, message !== null && styles.withNotice]}>
      {message !== null && (
        <Notice
          isWarning
          message={`${message}. Nothing was deleted. Restart Batayan to try again.`}
        />
      )}
    </View>
  );
}

/** Uses `FlatList`, because rows are removed in place and `List` does not allow that. */
export function UserDataList<Item extends { sectionId: string }>({
  items,
  renderRow,
  emptyState,
}: UserDataListProps<Item>): ReactNode {
  if (items.length === 0) {
    return <EmptyState {...emptyState} header={<ListHeader />} action={BROWSE_ACTION} />;
  }
  return (
    <FlatList
      initialNumToRender={7}
      windowSize={5}
      contentContainerStyle={scrollContentStyle}
      data={items}
      keyExtractor={(item) => item.sectionId}
      ListHeaderComponent={ListHeader}
      renderItem={({ item, index }) => (
        <Card {...getCardEdges(index, items.length)}>{renderRow(item)}</Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { alignSelf: 'stretch', paddingTop: spacing.sm },
  withNotice: { paddingBottom: spacing.md },
});
