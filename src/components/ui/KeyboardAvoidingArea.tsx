import { type PropsWithChildren, type ReactNode, useLayoutEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const isIos = Platform.OS === 'ios';

/** Keeps its children above the keyboard and the bottom inset. It must end at the window's bottom. */
export function KeyboardAvoidingArea({ children }: PropsWithChildren): ReactNode {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const [keyboardHeight, setKeyboardHeight] = useState(0);

  // A layout effect subscribes before a child's `autoFocus` opens the keyboard.
  useLayoutEffect(() => {
    const subscriptions = [
      Keyboard.addListener(isIos ? 'keyboardWillShow' : 'keyboardDidShow', (event) =>
        setKeyboardHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () =>
        setKeyboardHeight(0),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // `keyboardHeight` includes `bottomInset` on iOS, and excludes it on Android.
  const paddingBottom = isIos
    ? Math.max(keyboardHeight, bottomInset)
    : keyboardHeight + bottomInset;

  return <View style={[styles.fill, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
