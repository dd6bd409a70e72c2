import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/types/theme';

const STROKE_WIDTH = 1.8;

export interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** Decorative: the control that contains it has the accessible name. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
  isFilled = false,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        size={size}
        strokeWidth={STROKE_WIDTH}
      />
    </View>
  );
}
