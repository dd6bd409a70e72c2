import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useConstitution } from '@/hooks/useConstitution';
import { useSettings } from '@/hooks/useSettings';
import { radius, spacing } from '@/services/theme/metrics';
import { PAGE_THEMES } from '@/services/theme/themes';
import { getReaderFontStyle } from '@/services/theme/typography';

const PREVIEW_SECTION_ID = 'II-1';

export function ReadingPreview(): ReactNode {
  const { settings } = useSettings();
  const { sectionsById } = useConstitution();
  const { colors } = PAGE_THEMES[settings.pageTone];
  return (
    <View style={[styles.page, { backgroundColor: colors.background, borderColor: colors.border }]}>
      <AppText style={[getReaderFontStyle(settings), { color: colors.text }]}>
        {sectionsById.get(PREVIEW_SECTION_ID)?.sentences[0]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
