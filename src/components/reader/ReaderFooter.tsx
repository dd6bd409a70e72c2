import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore } from 'zustand';

import { TextButton } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useConstitution } from '@/hooks/useConstitution';
import type { SectionNavigation } from '@/hooks/useSectionNavigation';
import { useTheme } from '@/hooks/useTheme';
import { formatShortCitation } from '@/services/citation/formatCitation';
import { columnStyle, spacing } from '@/services/theme/metrics';
import type { Section } from '@/types/content';

import { SectionSlider } from './SectionSlider';
import { SliderLabel } from './SliderLabel';

/** The height at a font scale of 1, without the bottom inset. */
export const DEFAULT_FOOTER_HEIGHT = 77;

interface ReaderFooterProps {
  section: Section;
  navigation: SectionNavigation;
  onHeightChange: (height: number) => void;
}

export function ReaderFooter({
  section,
  navigation,
  onHeightChange,
}: ReaderFooterProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const maxPosition = useConstitution().sections.length - 1;
  // A store instead of state, so that a drag renders only the label.
  const [dragPositionStore] = useState(() => createStore<number | null>(() => null));
  const { position } = section;
  const { jumpOrigin, goToPosition, jumpToPosition, undoJump } = navigation;

  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[
        styles.footer,
        {
          backgroundColor: colors.background,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {jumpOrigin && (
        <View style={[styles.backBar, { backgroundColor: colors.surfaceMuted }]}>
          <TextButton
            icon={Undo2}
            variant="label"
            label={`Back to ${formatShortCitation(jumpOrigin)}`}
            onPress={undoJump}
          />
        </View>
      )}
      <SliderLabel section={section} dragPositionStore={dragPositionStore} />
      <View style={styles.controls}>
        <IconButton
          icon={ChevronLeft}
          label="Previous section"
          isDisabled={position === 0}
          onPress={() => goToPosition(position - 1)}
        />
        <SectionSlider
          section={section}
          maxPosition={maxPosition}
          onDrag={(dragPosition) => dragPositionStore.setState(dragPosition)}
          onRelease={jumpToPosition}
          onStep={goToPosition}
        />
        <IconButton
          icon={ChevronRight}
          label="Next section"
          isDisabled={position === maxPosition}
          onPress={() => goToPosition(position + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1 },
  backBar: { paddingHorizontal: spacing.lg },
  controls: { ...columnStyle, flexDirection: 'row', paddingHorizontal: spacing.sm },
});
