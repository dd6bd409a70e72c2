import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useConstitution } from '@/hooks/useConstitution';
import { useTheme } from '@/hooks/useTheme';
import { describeNoteSection } from '@/services/format/describeNoteSection';
import { formatExcerpt } from '@/services/format/formatExcerpt';
import { radius, spacing } from '@/services/theme/metrics';
import { FONT_FAMILIES } from '@/services/theme/typography';

export function NoteSectionCard({ sectionId }: { sectionId: string }): ReactNode {
  const { colors } = useTheme();
  const constitution = useConstitution();
  const section = constitution.sectionsById.get(sectionId);
  const { citation, caption } = describeNoteSection(constitution, sectionId);
  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceMuted }]}>
      <AppText variant="label" color="primary">
        {citation}
      </AppText>
      <AppText variant="secondary" color="textMuted" style={section && styles.excerpt}>
        {section ? formatExcerpt(section.text) : caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  excerpt: { fontFamily: FONT_FAMILIES.serif.regular },
});
