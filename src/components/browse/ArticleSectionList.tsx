import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { List } from '@/components/ui/List';
import { useConstitution } from '@/hooks/useConstitution';
import type { Section } from '@/types/content';

import { NumberedSectionRow } from './NumberedSectionRow';

interface ArticleSectionListProps {
  heading: ReactElement;
  sections: Section[];
}

/** One card for each part. A lettered part has its own screen, so it gets no heading here. */
export function ArticleSectionList({ heading, sections }: ArticleSectionListProps): ReactNode {
  const { partsById } = useConstitution();
  return (
    <List
      data={sections}
      keyExtractor={(section) => section.id}
      ListHeaderComponent={heading}
      renderItem={({ item: section, index }) => {
        const part = section.partId === null ? undefined : partsById.get(section.partId);
        const isFirst = sections[index - 1]?.partId !== section.partId;
        const isLast = sections[index + 1]?.partId !== section.partId;
        return (
          <>
            {isFirst && part?.letter === null && (
              <GroupHeading isFirst={index === 0}>{part.heading}</GroupHeading>
            )}
            <Card isFirst={isFirst} isLast={isLast}>
              <NumberedSectionRow section={section} />
            </Card>
          </>
        );
      }}
    />
  );
}
