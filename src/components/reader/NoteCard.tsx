import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RelativeTime } from '@/components/ui/RelativeTime';
import { Touchable } from '@/components/ui/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTheme } from '@/hooks/useTheme';
import { useUserData } from '@/hooks/useUserData';
import { getNoteEditorHref } from '@/services/navigation/routes';
import { radius, spacing, spreadRowStyle } from '@/services/theme/metrics';

export function NoteCard({ sectionId }: { sectionId: string }): ReactNode {
  const { colors } = useTheme();
  const { pushRoute } = useAppNavigation();
  const note = useUserData((state) => state.notes.get(sectionId));
  if (!note) return null;

  return (
    <Touchable
      accessibilityHint="Opens the note editor"
      onPress={() => pushRoute(getNoteEditorHref(sectionId))}
      style={[styles.card, { backgroundColor: colors.surfaceMuted, borderColor: colors.border }]}
    >
      <View style={spreadRowStyle}>
        <AppText variant="overline" color="accent">
          Your note
        </AppText>
        <RelativeTime timestamp={note.updatedAt} />
      </View>
      <AppText>{note.body}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: spacing.lg,
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
