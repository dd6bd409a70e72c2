import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { useConstitution } from '@/hooks/useConstitution';
import { useTheme } from '@/hooks/useTheme';
import { formatShortCitation } from '@/services/citation/formatCitation';
import { radius, spacing } from '@/services/theme/metrics';
import type { Section } from '@/types/content';

interface SliderLabelProps {
  section: Section;
  /** Holds the target position during a drag, and null otherwise. */
  dragPositionStore: StoreApi<number | null>;
}

export function SliderLabel({ section, dragPositionStore }: SliderLabelProps): ReactNode {
  const { colors } = useTheme();
  const { sections } = useConstitution();
  const dragPosition = useStore(dragPositionStore);
  const targetSection = dragPosition === null ? undefined : sections[dragPosition];
  const citation = formatShortCitation(targetSection ?? section);
  const bubbleColors = {
    backgroundColor: colors.primary,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  };

  return (
    <View aria-hidden style={styles.label}>
      {targetSection && (
        <View testID="slider-label" style={styles.bubbleRow}>
          <View style={[styles.bubble, bubbleColors]}>
            <AppText variant="subheading" color="onPrimary" style={styles.text}>
              {citation}
            </AppText>
            <AppText variant="secondary" color="onPrimary" style={styles.text}>
              {targetSection.caption}
            </AppText>
          </View>
        </View>
      )}
      <AppText variant="label" color="textMuted" style={styles.text}>
        {citation}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.sm, pointerEvents: 'none' },
  text: { textAlign: 'center' },
  bubbleRow: {
    position: 'absolute',
    bottom: '100%',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: spacing.md,
  },
  bubble: {
    minWidth: 280,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
});
