import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RelativeTime } from '@/components/ui/RelativeTime';
import { Row, type RowProps } from '@/components/ui/Row';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatShortCitation } from '@/services/citation/formatCitation';
import { formatExcerpt } from '@/services/format/formatExcerpt';
import { getReaderHref } from '@/services/navigation/routes';
import { spreadRowStyle } from '@/services/theme/metrics';
import type { Section } from '@/types/content';

import { SectionMarks } from './SectionMarks';

interface CitationRowProps extends Omit<RowProps, 'children'> {
  citation: string;
  caption: string;
  excerpt: string;
  timestamp?: string;
  href: Href;
}

/** A row of a list that mixes Articles. */
export function CitationRow({
  citation,
  caption,
  excerpt,
  timestamp,
  href,
  ...rowProps
}: CitationRowProps): ReactNode {
  const { pushRoute } = useAppNavigation();
  return (
    <Row onPress={() => pushRoute(href)} {...rowProps}>
      <View style={spreadRowStyle}>
        <AppText variant="label" color="primary">
          {citation}
        </AppText>
        {timestamp !== undefined && <RelativeTime timestamp={timestamp} />}
      </View>
      <AppText variant="rowTitle">{caption}</AppText>
      <AppText variant="secondary" color="textMuted">
        {excerpt}
      </AppText>
    </Row>
  );
}

interface SectionRowProps extends Partial<CitationRowProps> {
  section: Section;
}

export function SectionRow({ section, ...rowProps }: SectionRowProps): ReactNode {
  return (
    <CitationRow
      citation={formatShortCitation(section)}
      caption={section.caption}
      excerpt={formatExcerpt(section.text)}
      href={getReaderHref(section.id)}
      trailing={<SectionMarks sectionId={section.id} />}
      {...rowProps}
    />
  );
}
