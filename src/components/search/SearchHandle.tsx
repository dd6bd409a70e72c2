import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { DragHandle } from '@/components/ui/DragHandle';
import { FieldFrame } from '@/components/ui/SearchField';
import { useTheme } from '@/hooks/useTheme';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';
import { radius, spacing } from '@/services/theme/metrics';

export function SearchHandle({ onOpen }: { onOpen: () => void }): ReactNode {
  const { colors } = useTheme();
  const { isNarrow, isShort } = useWindowSizeClass();
  const pullUpGesture = usePanGesture({
    testID: 'search-pull',
    disableReanimated: true,
    activeOffsetY: -12,
    onActivate: onOpen,
  });

  return (
    <GestureDetector gesture={pullUpGesture}>
      <View collapsable={false} style={styles.handle}>
        <DragHandle />
        <View aria-hidden>
          <FieldFrame icon={Search}>
            <AppText color="textMuted" style={styles.prompt}>
              {isNarrow || isShort ? 'Search' : 'Search a word, topic or citation'}
            </AppText>
          </FieldFrame>
        </View>
        <Pressable
          role="button"
          aria-label="Search"
          accessibilityHint="Finds a word, topic or citation"
          onPress={onOpen}
          style={({ pressed }) => [
            StyleSheet.absoluteFill,
            styles.button,
            pressed && { backgroundColor: colors.surface },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  button: { borderRadius: radius.sheet, opacity: 0.4 },
  prompt: { flex: 1, paddingRight: spacing.sm },
});
