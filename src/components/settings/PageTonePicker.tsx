import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { ThemeContext, useTheme } from '@/hooks/useTheme';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/services/theme/metrics';
import { PAGE_THEMES } from '@/services/theme/themes';
import { PAGE_TONES, type PageTone } from '@/types/userData';

const PAGE_TONE_LABELS: Record<PageTone, string> = {
  paper: 'Paper',
  sepia: 'Sepia',
  night: 'Night',
};

interface PageTonePickerProps {
  value: PageTone;
  onChange: (pageTone: PageTone) => void;
}

export function PageTonePicker({ value, onChange }: PageTonePickerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Page tone" collapsable={false} style={styles.swatches}>
      {PAGE_TONES.map((pageTone) => {
        const isSelected = pageTone === value;
        const swatchStyle = {
          backgroundColor: PAGE_THEMES[pageTone].colors.background,
          borderColor: isSelected ? colors.primary : colors.border,
          borderWidth: isSelected ? 2 : 1,
        };
        return (
          <Touchable
            key={pageTone}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(pageTone)}
            style={[styles.swatch, swatchStyle]}
          >
            <ThemeContext value={PAGE_THEMES[pageTone]}>
              {isSelected && <Icon icon={Check} size={16} />}
              <AppText variant="control">{PAGE_TONE_LABELS[pageTone]}</AppText>
            </ThemeContext>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  swatch: {
    flexGrow: 1,
    minWidth: '31%',
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
});
