import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useHasNote, useIsPinned } from '@/hooks/useUserData';

interface SectionMarksProps {
  sectionId: string;
  isPinHidden?: boolean;
}

export function SectionMarks({ sectionId, isPinHidden }: SectionMarksProps): ReactNode {
  const hasPin = useIsPinned(sectionId) && !isPinHidden;
  const hasNote = useHasNote(sectionId);
  if (!hasPin && !hasNote) return null;

  return (
    <View style={styles.marks}>
      {hasPin && (
        <View role="img" aria-label="Pinned" collapsable={false}>
          <Icon icon={Pin} color="accent" size={16} isFilled />
        </View>
      )}
      {hasNote && (
        <View role="img" aria-label="Has a note" collapsable={false}>
          <Icon icon={NotebookPen} color="accent" size={16} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { gap: 6 },
});
