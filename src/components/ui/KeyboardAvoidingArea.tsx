import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Keeps its children above the keyboard and the bottom inset. It must extend to the bottom of the
 * window: `KeyboardAvoidingView` knows its frame only relative to its parent, so the distance from
 * the window's top is derived from the height.
 */
export function KeyboardAvoidingArea({ children }: PropsWithChildren): ReactNode {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const availableHeight = useSafeAreaFrame().height - bottomInset;
  const [height, setHeight] = useState(availableHeight);

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.fill, { marginBottom: bottomInset }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={availableHeight - height}
        style={styles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
