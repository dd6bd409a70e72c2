import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/errors/NotFoundScreen';
import { NoteEditor } from '@/components/notes/NoteEditor';
import { ConfirmationProvider } from '@/components/ui/ConfirmationProvider';
import { useConstitution } from '@/hooks/useConstitution';
import { useNoteEditorData } from '@/hooks/useNoteEditorData';

export default function NoteRoute(): ReactNode {
  const { sectionId } = useLocalSearchParams<{ sectionId: string }>();
  // A link can change the parameter of an open editor, whose text belongs to the old section.
  return <NoteScreen key={sectionId} sectionId={sectionId} />;
}

function NoteScreen({ sectionId }: { sectionId: string }): ReactNode {
  const { sectionsById } = useConstitution();
  const data = useNoteEditorData(sectionId);
  if (!data) return null;
  if (!sectionsById.has(sectionId) && !data.note && !data.draft) {
    return <NotFoundScreen subject="Section" />;
  }

  return (
    <ConfirmationProvider>
      <NoteEditor sectionId={sectionId} initialData={data} />
    </ConfirmationProvider>
  );
}
