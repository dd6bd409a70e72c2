import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { DragHandle } from '@/components/ui/DragHandle';
import { FieldFrame } from '@/components/ui/SearchField';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/services/theme/metrics';

export function SearchHandle({ onOpen }: { onOpen: () => void }): ReactNode {
  const pullUpGesture = usePanGesture({
    testID: 'search-pull',
    disableReanimated: true,
    activeOffsetY: -12,
    onActivate: onOpen,
  });

  return (
    <GestureDetector gesture={pullUpGesture}>
      <View collapsable={false}>
        <Touchable aria-label="Search" onPress={onOpen} style={styles.handle}>
          <DragHandle />
          <FieldFrame icon={Search}>
            <AppText color="textMuted" numberOfLines={1} style={styles.prompt}>
              Search a word, topic or citation
            </AppText>
          </FieldFrame>
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  prompt: { flex: 1, paddingRight: spacing.sm },
});
