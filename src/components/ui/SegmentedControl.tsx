import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/services/theme/metrics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  accessibleName?: string;
  labelStyle?: TextStyle;
}

interface SegmentedControlProps<Value> {
  label: string;
  /** Tabs switch the content under the control; radios choose a setting. */
  segmentRole?: 'radio' | 'tab';
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segmentRole = 'radio',
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const isTabList = segmentRole === 'tab';
  // Segments share the width equally, and wrap when a scaled label needs more.
  const minWidth = `${Math.floor(99 / segments.length)}%` as const;

  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      collapsable={false}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role={segmentRole}
            aria-label={segment.accessibleName}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.target, { minWidth }]}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
              <AppText
                variant="control"
                color={isSelected ? 'onPrimary' : 'textMuted'}
                style={segment.labelStyle}
              >
                {segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control },
  target: { flexGrow: 1, minHeight: MIN_TOUCH_TARGET, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control - 2,
    overflow: 'hidden',
  },
});
