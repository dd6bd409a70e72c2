import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoteList } from '@/components/pinned/NoteList';
import { PinList } from '@/components/pinned/PinList';
import { RecentReadList } from '@/components/pinned/RecentReadList';
import { TabHeader } from '@/components/tabs/TabHeader';
import { Screen } from '@/components/ui/Screen';
import { type Segment, SegmentedControl } from '@/components/ui/SegmentedControl';

type ListName = 'pinned' | 'notes' | 'recent';

const SEGMENTS: Segment<ListName>[] = [
  { value: 'pinned', label: 'Pinned' },
  { value: 'notes', label: 'Notes' },
  { value: 'recent', label: 'Recent' },
];

export default function PinnedRoute(): ReactNode {
  const [listName, setListName] = useState<ListName>('pinned');

  return (
    <Screen>
      <TabHeader title="Pinned">
        <SegmentedControl
          label="Lists"
          segmentRole="tab"
          segments={SEGMENTS}
          value={listName}
          onChange={setListName}
        />
      </TabHeader>
      <View testID="pinned-list" style={styles.list}>
        {listName === 'pinned' && <PinList />}
        {listName === 'notes' && <NoteList />}
        {listName === 'recent' && <RecentReadList />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
