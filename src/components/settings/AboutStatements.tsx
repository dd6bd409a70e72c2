import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, getCardEdges } from '@/components/ui/Card';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { useConstitution } from '@/hooks/useConstitution';
import { formatCount } from '@/services/format/formatCount';
import { spacing } from '@/services/theme/metrics';
import type { Constitution } from '@/types/content';

interface StatementGroup {
  heading: string;
  statements: { title: string; body: string }[];
}

function createStatementGroups({
  articles,
  sections,
  correctionCount,
}: Constitution): StatementGroup[] {
  const sectionCount = sections.filter((section) => section.articleId !== null).length;
  const variantCount = sections.flatMap((section) => section.editionVariants).length;
  return [
    {
      heading: 'Before you rely on it',
      statements: [
        {
          title: 'An independent study aid',
          body: 'Batayan, Filipino for “basis”, is not affiliated with or endorsed by the Philippine government.',
        },
        {
          title: 'No legal advice',
          body: 'Nothing in this app is legal advice. For your own situation, consult a lawyer.',
        },
        {
          title: 'The official text prevails',
          body: 'If this text differs from the official text in any way, follow the official text.',
        },
      ],
    },
    {
      heading: 'The text',
      statements: [
        {
          title: 'Source edition',
          body: 'A public transcription of the Official Gazette’s online text. It has not been compared with the signed original, and no lawyer has reviewed it.',
        },
        {
          title: formatCount(correctionCount, 'correction'),
          body: `In ${formatCount(variantCount, 'place')}, Wikisource, the Constitute Project and LawPhil agree against the source edition. Batayan follows them, and gives the source’s reading under the section. The other corrections fix transcription slips and headings.`,
        },
        {
          title: 'What is included',
          body: `The Preamble and ${formatCount(articles.length, 'Article')}: ${formatCount(sectionCount, 'section')}, counting the unnumbered Article I. The appended Ordinance on the 1987 legislative districts is not included.`,
        },
        {
          title: 'Captions and topics',
          body: 'These are model-written study aids, made with AI, and can be wrong. They are not part of the Constitution, and are never copied or shared with it.',
        },
      ],
    },
    {
      heading: 'Privacy and credits',
      statements: [
        {
          title: 'Your notes stay on your phone',
          body: 'The app itself sends nothing anywhere. If your phone’s system backup is on, it includes your notes, pins and settings.',
        },
        {
          title: 'Typefaces and icons',
          body: 'Literata and Roboto are used under the SIL Open Font License, and Lucide icons under the ISC License.',
        },
      ],
    },
  ];
}

export function AboutStatements(): ReactNode {
  const constitution = useConstitution();
  return createStatementGroups(constitution).map(({ heading, statements }) => (
    <Fragment key={heading}>
      <GroupHeading>{heading}</GroupHeading>
      {statements.map(({ title, body }, index) => (
        <Card key={title} {...getCardEdges(index, statements.length)} style={styles.statement}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="secondary" color="textMuted">
            {body}
          </AppText>
        </Card>
      ))}
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  statement: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: 2 },
});
