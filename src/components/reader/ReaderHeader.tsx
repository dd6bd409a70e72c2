import Ellipsis from 'lucide-react-native/icons/ellipsis';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { BackButton } from '@/components/ui/BackButton';
import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePinActions } from '@/hooks/usePinActions';
import { useTheme } from '@/hooks/useTheme';
import { useHasNote, useIsPinned } from '@/hooks/useUserData';
import { formatShortCitation } from '@/services/citation/formatCitation';
import { getNoteEditorHref } from '@/services/navigation/routes';
import { columnStyle, MIN_TOUCH_TARGET, spacing } from '@/services/theme/metrics';
import type { Section } from '@/types/content';

import { PROGRESS_MARKER_HEIGHT, ProgressMarker } from './ProgressMarker';

/** The largest scale at which the longest citation fits two lines on a 320 pt screen. */
const MAX_CITATION_SCALE = 1.5;
const BAR_HEIGHT = MIN_TOUCH_TARGET + spacing.xs;
export const DEFAULT_HEADER_HEIGHT = BAR_HEIGHT + PROGRESS_MARKER_HEIGHT;

interface ReaderHeaderProps {
  section: Section;
  scrollFraction: SharedValue<number>;
  onOpenMore: () => void;
  onHeightChange: (height: number) => void;
}

export function ReaderHeader({
  section,
  scrollFraction,
  onOpenMore,
  onHeightChange,
}: ReaderHeaderProps): ReactNode {
  const { colors } = useTheme();
  const { pushRoute } = useAppNavigation();
  const { togglePin } = usePinActions();
  const isPinned = useIsPinned(section.id);
  const hasNote = useHasNote(section.id);

  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={{ backgroundColor: colors.background }}
    >
      <View style={styles.bar}>
        <BackButton />
        <AppText
          role="heading"
          variant="control"
          maxFontSizeMultiplier={MAX_CITATION_SCALE}
          style={styles.citation}
        >
          {formatShortCitation(section)}
        </AppText>
        <IconButton
          icon={Pin}
          label={isPinned ? 'Unpin section' : 'Pin section'}
          color={isPinned ? 'accent' : 'text'}
          isFilled={isPinned}
          onPress={() => togglePin(section)}
        />
        <IconButton
          icon={NotebookPen}
          label={hasNote ? 'Edit note' : 'Add note'}
          onPress={() => pushRoute(getNoteEditorHref(section.id))}
        />
        <IconButton icon={Ellipsis} label="More actions" onPress={onOpenMore} />
      </View>
      <View style={{ backgroundColor: colors.border }}>
        <ProgressMarker scrollFraction={scrollFraction} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...columnStyle,
    minHeight: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  citation: { flex: 1 },
});
