import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';
import { columnStyle } from '@/services/theme/metrics';

interface ScreenProps {
  hasTopInset?: boolean;
  children: ReactNode;
}

/** The themed background, with a centred column inside the top and side insets. */
export function Screen({ hasTopInset = true, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const padding = { paddingTop: hasTopInset ? top : 0, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.screen, padding, { backgroundColor: colors.background }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { ...columnStyle, flex: 1 },
});
