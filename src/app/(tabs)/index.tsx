import { useScrollToTop } from 'expo-router';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import { ScrollView } from 'react-native';

import { ArticleGrid } from '@/components/browse/ArticleGrid';
import { ContinueCard } from '@/components/browse/ContinueCard';
import { PreambleTile } from '@/components/browse/PreambleTile';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeading } from '@/components/ui/ScreenHeading';
import { scrollContentStyle } from '@/services/theme/metrics';

export default function ArticlesRoute(): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <ScrollView ref={scrollViewRef} contentContainerStyle={scrollContentStyle}>
        <ScreenHeading
          overline="Batayan"
          title="1987 Constitution"
          subtitle="of the Republic of the Philippines"
        />
        <ContinueCard />
        <PreambleTile />
        <ArticleGrid />
      </ScrollView>
    </Screen>
  );
}
