import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { MenuItem } from '@/components/ui/MenuItem';
import { useDataClearing } from '@/hooks/useDataClearing';

export function DataActions(): ReactNode {
  const { clearRecentReads, clearRecentSearches, deleteAllNotesAndPins } = useDataClearing();
  return (
    <>
      <Card isLast={false}>
        <MenuItem icon={History} label="Clear recent reading" onPress={clearRecentReads} />
      </Card>
      <Card isFirst={false} isLast={false}>
        <MenuItem icon={SearchX} label="Clear search history" onPress={clearRecentSearches} />
      </Card>
      <Card isFirst={false}>
        <MenuItem
          icon={Trash}
          label="Delete all notes and pins"
          color="danger"
          onPress={deleteAllNotesAndPins}
        />
      </Card>
    </>
  );
}
