import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenHeading } from '@/components/ui/ScreenHeading';
import { useConstitution } from '@/hooks/useConstitution';
import { spacing } from '@/services/theme/metrics';
import type { Constitution, Section } from '@/types/content';

function describeSection(
  { articlesById, partsById }: Constitution,
  section: Section,
): { overline: string; title: string } {
  const article = section.articleId === null ? undefined : articlesById.get(section.articleId);
  if (!article) return { overline: '1987 Constitution', title: 'Preamble' };
  if (section.number === null) {
    return { overline: `Article ${article.numeral}`, title: article.title };
  }
  const part = section.partId === null ? undefined : partsById.get(section.partId);
  const division = part?.letter ? part : article;
  return {
    overline: `Article ${division.id} · ${division.title}`,
    title: `Section ${section.number}`,
  };
}

export function SectionHeading({ section }: { section: Section }): ReactNode {
  const { overline, title } = describeSection(useConstitution(), section);
  return (
    <View style={styles.heading}>
      <ScreenHeading
        overline={overline}
        title={title}
        subtitle={section.caption}
        subtitleVariant="body"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: 2 },
});
