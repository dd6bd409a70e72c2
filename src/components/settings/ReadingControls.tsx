import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Segment, SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSettings } from '@/hooks/useSettings';
import { FONT_FAMILIES, getReaderFontStyle } from '@/services/theme/typography';
import { type ReaderFont, TEXT_SIZES, type TextSize } from '@/types/userData';

import { PageTonePicker } from './PageTonePicker';

const TEXT_SIZE_NAMES: Record<TextSize, string> = {
  s: 'Small',
  m: 'Medium',
  l: 'Large',
  xl: 'Extra large',
};

const TEXT_SIZE_SEGMENTS: Segment<TextSize>[] = TEXT_SIZES.map((textSize) => ({
  value: textSize,
  label: 'A',
  accessibleName: TEXT_SIZE_NAMES[textSize],
  labelStyle: getReaderFontStyle({ font: 'serif', textSize }),
}));

const FONT_SEGMENTS: Segment<ReaderFont>[] = [
  { value: 'serif', label: 'Serif', labelStyle: { fontFamily: FONT_FAMILIES.serif.regular } },
  { value: 'sans', label: 'Sans-serif' },
];

export function ReadingControls(): ReactNode {
  const { settings, updateSettings } = useSettings();
  return (
    <View style={styles.controls}>
      <SegmentedControl
        label="Text size"
        segments={TEXT_SIZE_SEGMENTS}
        value={settings.textSize}
        onChange={(textSize) => updateSettings({ textSize })}
      />
      <SegmentedControl
        label="Font"
        segments={FONT_SEGMENTS}
        value={settings.font}
        onChange={(font) => updateSettings({ font })}
      />
      <PageTonePicker
        value={settings.pageTone}
        onChange={(pageTone) => updateSettings({ pageTone })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 10 },
});
