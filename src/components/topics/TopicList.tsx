import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { scrollContentStyle, spacing } from '@/services/theme/metrics';
import type { TopicMatch } from '@/types/search';

import { LetterRail } from './LetterRail';
import { TopicRow } from './TopicRow';

const VIEWABILITY_CONFIG = { minimumViewTime: 0, itemVisiblePercentThreshold: 30 };

interface TopicListProps {
  matches: TopicMatch[];
  filterText: string;
}

function getGroupTitle(match: TopicMatch | undefined): string | undefined {
  return match?.matchedAlias ? 'Related' : match?.topic.letter;
}

/** Lists label matches by letter, and then the topics that matched only by an alias. */
export function TopicList({ matches, filterText }: TopicListProps): ReactNode {
  const labelMatches = matches.filter((match) => match.matchedAlias === null);
  const rows = [...labelMatches, ...matches.filter((match) => match.matchedAlias !== null)];
  const listRef = useRef<FlashListRef<TopicMatch>>(null);
  const [currentLetter, setCurrentLetter] = useState('A');
  useScrollToTop(listRef);

  function scrollToLetter(letter: string): void {
    setCurrentLetter(letter);
    const index = rows.findIndex(({ topic }) => topic.letter === letter);
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <View style={styles.container}>
      <List
        key={filterText}
        ref={listRef}
        testID="topic-list"
        data={rows}
        keyExtractor={({ topic }) => topic.id}
        contentContainerStyle={styles.content}
        showsVerticalScrollIndicator={false}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems: [firstItem] }) => {
          if (firstItem?.item?.matchedAlias === null) setCurrentLetter(firstItem.item.topic.letter);
        }}
        renderItem={({ item: match, index }) => {
          const title = getGroupTitle(match);
          const isFirst = getGroupTitle(rows[index - 1]) !== title;
          return (
            <>
              {isFirst && (
                <AppText role="heading" variant="heading" color="accent" style={styles.title}>
                  {title}
                </AppText>
              )}
              <Card isFirst={isFirst} isLast={getGroupTitle(rows[index + 1]) !== title}>
                <TopicRow {...match} />
              </Card>
            </>
          );
        }}
      />
      {labelMatches.length > 0 && (
        <LetterRail
          availableLetters={[...new Set(labelMatches.map(({ topic }) => topic.letter))]}
          currentLetter={currentLetter}
          onSelect={scrollToLetter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    paddingBottom: scrollContentStyle.paddingBottom,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xxl + spacing.xs,
  },
  title: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
