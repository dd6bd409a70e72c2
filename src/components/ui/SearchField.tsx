import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { MAX_QUERY_LENGTH } from '@/services/search/queryLimits';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/services/theme/metrics';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface FieldFrameProps {
  icon: LucideIcon;
  children: ReactNode;
}

export function FieldFrame({ icon, children }: FieldFrameProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceMuted }]}>
      <Icon icon={icon} color="textMuted" />
      {children}
    </View>
  );
}

interface SearchFieldProps extends Pick<
  AppTextInputProps,
  'autoFocus' | 'onFocus' | 'onSubmitEditing' | 'placeholder'
> {
  icon: LucideIcon;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ icon, label, ...inputProps }: SearchFieldProps): ReactNode {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  function clearText(): void {
    inputProps.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <FieldFrame icon={icon}>
      <AppTextInput
        ref={inputRef}
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton icon={X} label="Clear text" color="textMuted" size={18} onPress={clearText} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    borderRadius: radius.control,
  },
  input: { minHeight: MIN_TOUCH_TARGET, padding: 0 },
});
