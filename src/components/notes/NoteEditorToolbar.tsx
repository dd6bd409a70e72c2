import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { useAnnouncement } from '@/hooks/useScreenReader';
import { useTextSharing } from '@/hooks/useTextSharing';
import { useTheme } from '@/hooks/useTheme';
import { formatInteger } from '@/services/format/formatCount';
import { MIN_TOUCH_TARGET, spacing, spreadRowStyle } from '@/services/theme/metrics';
import { MAX_NOTE_LENGTH } from '@/store/noteLength';

interface NoteEditorToolbarProps {
  body: string;
  characterCount: number;
  onDelete?: () => void;
}

export function NoteEditorToolbar({
  body,
  characterCount,
  onDelete,
}: NoteEditorToolbarProps): ReactNode {
  const { colors } = useTheme();
  const { copyText } = useTextSharing();
  const excessCount = characterCount - MAX_NOTE_LENGTH;
  const isTooLong = excessCount > 0;
  const counter = `${formatInteger(characterCount)} / ${formatInteger(MAX_NOTE_LENGTH)}`;
  useAnnouncement(isTooLong ? 'The note is too long to save' : null);

  return (
    <View style={[styles.toolbar, { borderColor: colors.border }]}>
      {onDelete && <TextButton icon={Trash} label="Delete" color="danger" onPress={onDelete} />}
      {body !== '' && (
        <TextButton icon={Copy} label="Copy" onPress={() => copyText(body, 'Note copied')} />
      )}
      <AppText
        variant={isTooLong ? 'label' : 'secondary'}
        color={isTooLong ? 'danger' : 'textMuted'}
        style={styles.counter}
      >
        {isTooLong ? `${counter} · ${formatInteger(excessCount)} over` : counter}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    ...spreadRowStyle,
    alignContent: 'center',
    columnGap: 20,
    minHeight: MIN_TOUCH_TARGET + 1,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
  },
  counter: { flexGrow: 1, flexShrink: 1, textAlign: 'right', paddingVertical: spacing.xs },
});
