import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';

/** The largest scale at which the four labels fit a 320 pt screen with a gap between them. */
const MAX_LABEL_SCALE = 1.6;
const INDICATOR_HEIGHT = 30;

interface TabButtonProps {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ label, icon, isSelected, onPress }: TabButtonProps): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <View
        style={[
          styles.indicator,
          { backgroundColor: isSelected ? colors.primaryMuted : colors.surface },
        ]}
      >
        <Icon icon={icon} color={color} size={22} />
      </View>
      <AppText variant="smallLabel" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  indicator: {
    width: 58,
    height: INDICATOR_HEIGHT,
    borderRadius: INDICATOR_HEIGHT / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
