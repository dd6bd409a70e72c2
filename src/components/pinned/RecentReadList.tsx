import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import { SectionRow } from '@/components/browse/CitationRow';
import { useConstitution } from '@/hooks/useConstitution';
import { useUserData } from '@/hooks/useUserData';
import { joinSections } from '@/services/content/selectors';

import { UserDataList } from './UserDataList';

const EMPTY_STATE = {
  icon: History,
  title: 'Sections you open appear here',
  message: 'Your latest reading is kept for a quick return.',
};

export function RecentReadList(): ReactNode {
  const constitution = useConstitution();
  const recentReads = useUserData((state) => state.recentReads);

  return (
    <UserDataList
      items={joinSections(constitution, recentReads)}
      emptyState={EMPTY_STATE}
      renderRow={({ section, openedAt }) => (
        <SectionRow section={section} timestamp={openedAt} trailing={null} />
      )}
    />
  );
}
