import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/services/theme/metrics';

import { BottomSheet, SheetHeader } from './BottomSheet';
import type { ModalProps } from './ModalLayer';

/** A sheet as tall as its content, which scrolls when the screen is shorter. */
export function MenuSheet({ children, ...sheetProps }: ModalProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheet {...sheetProps}>
      <SheetHeader>
        <Pressable
          role="button"
          aria-label="Close"
          hitSlop={spacing.lg}
          onPress={sheetProps.onClose}
          style={StyleSheet.absoluteFill}
        />
      </SheetHeader>
      <ScrollView
        bounces={false}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      >
        {children}
      </ScrollView>
    </BottomSheet>
  );
}
