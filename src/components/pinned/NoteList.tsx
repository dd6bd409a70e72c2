import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { CitationRow } from '@/components/browse/CitationRow';
import { useConstitution } from '@/hooks/useConstitution';
import { useTheme } from '@/hooks/useTheme';
import { useUserData } from '@/hooks/useUserData';
import { describeNoteSection } from '@/services/format/describeNoteSection';
import { formatExcerpt } from '@/services/format/formatExcerpt';
import { getNoteHref } from '@/services/navigation/routes';
import type { Note } from '@/types/userData';

import { UserDataList } from './UserDataList';

const EMPTY_STATE = {
  icon: NotebookPen,
  title: 'Notes you write appear here',
  message: 'Open a section and tap the note button.',
};

function compareByLatestEdit(first: Note, second: Note): number {
  return Date.parse(second.updatedAt) - Date.parse(first.updatedAt);
}

export function NoteList(): ReactNode {
  const { colors } = useTheme();
  const constitution = useConstitution();
  const hasLoadedNotes = useUserData((state) => state.hasLoadedNotes);
  const notes = useUserData((state) => state.notes);
  if (!hasLoadedNotes) {
    return <ActivityIndicator aria-label="Loading notes" color={colors.primary} />;
  }

  return (
    <UserDataList
      items={[...notes.values()].sort(compareByLatestEdit)}
      emptyState={EMPTY_STATE}
      renderRow={({ sectionId, body, updatedAt }) => (
        <CitationRow
          {...describeNoteSection(constitution, sectionId)}
          excerpt={formatExcerpt(body)}
          timestamp={updatedAt}
          href={getNoteHref(constitution, sectionId)}
        />
      )}
    />
  );
}
