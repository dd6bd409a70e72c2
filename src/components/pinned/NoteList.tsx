import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { CitationRow } from '@/components/browse/CitationRow';
import { Card, getCardEdges } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { useConstitution } from '@/hooks/useConstitution';
import { useTheme } from '@/hooks/useTheme';
import { useUserData } from '@/hooks/useUserData';
import { describeNoteSection } from '@/services/format/describeNoteSection';
import { formatExcerpt } from '@/services/format/formatExcerpt';
import { getNoteHref } from '@/services/navigation/routes';
import type { Note } from '@/types/userData';

import { EmptyList } from './EmptyList';

function compareByLatestEdit(first: Note, second: Note): number {
  return Date.parse(second.updatedAt) - Date.parse(first.updatedAt);
}

export function NoteList(): ReactNode {
  const { colors } = useTheme();
  const constitution = useConstitution();
  const hasLoadedNotes = useUserData((state) => state.hasLoadedNotes);
  const notesBySectionId = useUserData((state) => state.notes);
  const notes = [...notesBySectionId.values()].sort(compareByLatestEdit);

  if (!hasLoadedNotes)
    return <ActivityIndicator aria-label="Loading notes" color={colors.primary} />;
  if (notes.length === 0) {
    return (
      <EmptyList
        icon={NotebookPen}
        title="Notes you write appear here"
        message="Open a section and tap the note button."
      />
    );
  }

  return (
    <List
      data={notes}
      keyExtractor={(note) => note.sectionId}
      renderItem={({ item: note, index }) => (
        <Card {...getCardEdges(index, notes.length)}>
          <CitationRow
            {...describeNoteSection(constitution, note.sectionId)}
            excerpt={formatExcerpt(note.body)}
            timestamp={note.updatedAt}
            href={getNoteHref(constitution, note.sectionId)}
          />
        </Card>
      )}
    />
  );
}
