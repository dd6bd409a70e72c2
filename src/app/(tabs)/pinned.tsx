import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoteList } from '@/components/pinned/NoteList';
import { PinList } from '@/components/pinned/PinList';
import { RecentReadList } from '@/components/pinned/RecentReadList';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeading } from '@/components/ui/ScreenHeading';
import { type Segment, SegmentedControl } from '@/components/ui/SegmentedControl';
import { useUnreadableDataMessage } from '@/hooks/useUnreadableData';
import { spacing } from '@/services/theme/metrics';

type ListName = 'pinned' | 'notes' | 'recent';

const SEGMENTS: Segment<ListName>[] = [
  { value: 'pinned', label: 'Pinned' },
  { value: 'notes', label: 'Notes' },
  { value: 'recent', label: 'Recent' },
];

export default function PinnedRoute(): ReactNode {
  const [listName, setListName] = useState<ListName>('pinned');
  const unreadableDataMessage = useUnreadableDataMessage();

  return (
    <Screen>
      <View style={styles.header}>
        <ScreenHeading title="Pinned" />
        <SegmentedControl
          label="Lists"
          segmentRole="tab"
          segments={SEGMENTS}
          value={listName}
          onChange={setListName}
        />
      </View>
      {unreadableDataMessage !== null && (
        <View style={styles.header}>
          <Notice
            isWarning
            message={`${unreadableDataMessage}. Nothing was deleted. Restart Batayan to try again.`}
          />
        </View>
      )}
      <View testID="pinned-list" style={styles.list}>
        {listName === 'pinned' && <PinList />}
        {listName === 'notes' && <NoteList />}
        {listName === 'recent' && <RecentReadList />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  list: { flex: 1 },
});
