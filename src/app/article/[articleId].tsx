import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ArticleSectionList } from '@/components/browse/ArticleSectionList';
import { PartList } from '@/components/browse/PartList';
import { NotFoundScreen } from '@/components/errors/NotFoundScreen';
import { ScreenHeading } from '@/components/ui/ScreenHeading';
import { StackScreen } from '@/components/ui/StackScreen';
import { useConstitution } from '@/hooks/useConstitution';
import { formatCount } from '@/services/format/formatCount';

export default function ArticleRoute(): ReactNode {
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  const { articlesById, parts, sections } = useConstitution();
  const article = articlesById.get(articleId);
  if (!article) return <NotFoundScreen subject="Article" />;

  const overline = `Article ${article.numeral} · ${formatCount(article.sectionCount, 'section')}`;
  const heading = <ScreenHeading overline={overline} title={article.title} />;
  const letteredParts = parts.filter((part) => part.articleId === articleId && part.letter);
  const articleSections = sections.filter((section) => section.articleId === articleId);

  return (
    <StackScreen>
      {letteredParts.length > 0 ? (
        <PartList heading={heading} parts={letteredParts} />
      ) : (
        <ArticleSectionList heading={heading} sections={articleSections} />
      )}
    </StackScreen>
  );
}
