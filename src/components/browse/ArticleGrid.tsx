import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConstitution } from '@/hooks/useConstitution';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';
import { formatCount } from '@/services/format/formatCount';
import { getArticleHref } from '@/services/navigation/routes';
import { spacing } from '@/services/theme/metrics';

export function ArticleGrid(): ReactNode {
  const constitution = useConstitution();
  const { pushRoute } = useAppNavigation();
  const { isNarrow } = useWindowSizeClass();
  const tileStyle = isNarrow ? styles.fullRow : styles.halfRow;

  return (
    <View style={styles.grid}>
      {constitution.articles.map(({ id, numeral, title, sectionCount }) => {
        const countLabel = formatCount(sectionCount, 'section');
        return (
          <Card key={id} style={tileStyle}>
            <Touchable
              aria-label={`Article ${numeral}, ${title}, ${countLabel}`}
              onPress={() => pushRoute(getArticleHref(constitution, id))}
              style={styles.tile}
            >
              <AppText variant="numeral" color="primary">
                {numeral}
              </AppText>
              <AppText variant="control" style={styles.title}>
                {title}
              </AppText>
              <AppText variant="secondary" color="textMuted">
                {countLabel}
              </AppText>
            </Touchable>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.md },
  halfRow: { flexGrow: 1, flexBasis: '40%' },
  fullRow: { width: '100%' },
  tile: { flexGrow: 1, minHeight: 126, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  title: { flexGrow: 1, marginBottom: 6 },
});
