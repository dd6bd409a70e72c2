import type { ViewProps } from 'react-native';

interface AdjustableOptions {
  label: string;
  value: number;
  maxValue: number;
  valueText: string;
  onChange: (value: number) => void;
}

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Accessibility props of a control that a screen reader steps from 0 to `maxValue`. */
export function getAdjustableProps({
  label,
  value,
  maxValue,
  valueText,
  onChange,
}: AdjustableOptions): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: ACTIONS,
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': maxValue,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    onAccessibilityAction: ({ nativeEvent }) => {
      const nextValue = value + (nativeEvent.actionName === 'increment' ? 1 : -1);
      if (nextValue >= 0 && nextValue <= maxValue) onChange(nextValue);
    },
  };
}
