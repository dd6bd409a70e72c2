import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/services/theme/metrics';
import type { EditionVariant } from '@/types/content';

export function EditionNote({ variants }: { variants: EditionVariant[] }): ReactNode {
  const { colors } = useTheme();
  if (variants.length === 0) return null;

  const readings = variants.map(
    ({ sourceText, correctedText }) => `“${sourceText}” for “${correctedText}”`,
  );
  return (
    <View style={[styles.note, { borderColor: colors.border }]}>
      <AppText variant="secondary" color="textMuted">
        {`Editions differ. The source edition reads ${readings.join(', and ')}.`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.md, paddingTop: spacing.md, borderTopWidth: 1 },
});
