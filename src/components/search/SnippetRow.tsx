import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { TextSegments } from '@/components/ui/TextSegments';
import { useTheme } from '@/hooks/useTheme';
import { segmentText } from '@/services/reader/segmentText';
import { spacing } from '@/services/theme/metrics';
import type { Snippet } from '@/types/search';
import type { ReaderFont } from '@/types/userData';

interface SnippetRowProps {
  citation: string;
  caption: string;
  snippet: Snippet;
  font: ReaderFont;
  onPress: () => void;
}

export function SnippetRow({
  citation,
  caption,
  snippet,
  font,
  onPress,
}: SnippetRowProps): ReactNode {
  const { colors } = useTheme();
  const segments = segmentText(
    snippet.text,
    { start: 0, end: snippet.text.length },
    snippet.highlights,
  );
  return (
    <Row onPress={onPress} style={[styles.row, { borderColor: colors.border }]}>
      <AppText variant="secondary" color="textMuted" style={styles.title}>
        <AppText variant="label" color="primary">
          {citation}
        </AppText>
        {` · ${caption}`}
      </AppText>
      <AppText variant={font === 'serif' ? 'excerpt' : 'body'}>
        <TextSegments segments={segments} font={font} />
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  title: { marginBottom: spacing.xs },
});
