import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import { SectionRow } from '@/components/browse/CitationRow';
import { Card, getCardEdges } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { useConstitution } from '@/hooks/useConstitution';
import { useUserData } from '@/hooks/useUserData';
import { joinSections } from '@/services/content/selectors';

import { EmptyList } from './EmptyList';

export function RecentReadList(): ReactNode {
  const recentReads = useUserData((state) => state.recentReads);
  const items = joinSections(useConstitution(), recentReads);

  if (items.length === 0) {
    return (
      <EmptyList
        icon={History}
        title="Sections you open appear here"
        message="Your latest reading is kept for a quick return."
      />
    );
  }

  return (
    <List
      data={items}
      keyExtractor={({ section }) => section.id}
      renderItem={({ item: { section, record }, index }) => (
        <Card {...getCardEdges(index, items.length)}>
          <SectionRow section={section} timestamp={record.openedAt} trailing={null} />
        </Card>
      )}
    />
  );
}
