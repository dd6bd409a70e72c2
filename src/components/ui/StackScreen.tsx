import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/services/theme/metrics';

import { BackButton } from './BackButton';
import { Screen } from './Screen';
import { Toast } from './Toast';

/** A pushed screen: a Back button above content that stays clear of the bottom inset. */
export function StackScreen({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <View style={styles.header}>
        <BackButton />
      </View>
      <View style={[styles.content, { marginBottom: insets.bottom }]}>{children}</View>
      <Toast bottomOffset={insets.bottom} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingTop: 2 },
  content: { flex: 1 },
});
