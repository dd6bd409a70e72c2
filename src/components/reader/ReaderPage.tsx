import { type ComponentRef, type ReactNode, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { usePageScroll } from '@/hooks/usePageScroll';
import { useReadingPosition } from '@/hooks/useReadingPosition';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import { parseParagraphs } from '@/services/content/parseParagraphs';
import { getInitialTarget } from '@/services/reader/getInitialTarget';
import { findHighlights } from '@/services/search/findHighlights';
import { columnStyle, READER_PADDING, spacing } from '@/services/theme/metrics';
import type { Section } from '@/types/content';
import type { ControlHeights, ReaderParams } from '@/types/reader';

import { EditionNote } from './EditionNote';
import { NoteCard } from './NoteCard';
import { type PageDirection, PageSwipe } from './PageSwipe';
import { ReaderParagraph } from './ReaderParagraph';
import { SectionHeading } from './SectionHeading';
import { SectionTopics } from './SectionTopics';

interface ReaderPageProps {
  section: Section;
  params: ReaderParams;
  controlHeights: ControlHeights;
  scrollFraction: SharedValue<number>;
  selectedParagraphIndex: number | null;
  onPress: () => void;
  onUserScrollDown: () => void;
  onSelectParagraph: (paragraphIndex: number) => void;
  onTurnPage: (position: number) => void;
}

/** One section's scrolling page. The parent keys it by `params`, which resets the scroll state. */
export function ReaderPage(props: ReaderPageProps): ReactNode {
  const { section, params, controlHeights, scrollFraction, selectedParagraphIndex } = props;
  const { onPress, onUserScrollDown, onSelectParagraph, onTurnPage } = props;
  const searchIndex = useSearchIndex();
  const trackReadingPosition = useReadingPosition(section.id);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const paragraphs = parseParagraphs(section.text);
  const highlights =
    typeof params.query === 'string' ? findHighlights(searchIndex, section, params.query) : [];
  const markedParagraphIndex = selectedParagraphIndex ?? Number(params.paragraphIndex);
  const enumeratorLength = Math.max(...paragraphs.map(({ enumerator }) => enumerator?.length ?? 0));

  const { scrollViewProps, measureHeading, measureParagraph } = usePageScroll({
    scrollViewRef,
    controlHeights,
    paragraphCount: paragraphs.length,
    initialTarget: getInitialTarget(params, paragraphs, highlights),
    onUserScrollDown,
    onProgress: (fraction, isAtTop) => {
      scrollFraction.set(fraction);
      trackReadingPosition(fraction, isAtTop);
    },
  });

  function turnPage(direction: PageDirection): void {
    onTurnPage(section.position + direction);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="reader-page"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.fill}
      {...scrollViewProps}
    >
      <PageSwipe onSwipe={turnPage}>
        <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.fill}>
          <View
            style={[styles.column, { paddingBottom: controlHeights.footerHeight + spacing.xl }]}
          >
            <View
              testID="reader-heading"
              onLayout={measureHeading}
              style={{ paddingTop: controlHeights.headerHeight }}
            >
              <SectionHeading section={section} />
            </View>
            {paragraphs.map((paragraph) => (
              <ReaderParagraph
                key={paragraph.index}
                section={section}
                paragraph={paragraph}
                highlights={highlights}
                enumeratorLength={enumeratorLength}
                isMarked={paragraph.index === markedParagraphIndex}
                onLayout={(event) => measureParagraph(paragraph.index, event)}
                onPress={onPress}
                onLongPress={() => onSelectParagraph(paragraph.index)}
                onTurnPage={turnPage}
              />
            ))}
            <EditionNote variants={section.editionVariants} />
            <NoteCard sectionId={section.id} />
            <SectionTopics sectionId={section.id} />
          </View>
        </Pressable>
      </PageSwipe>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  column: { ...columnStyle, paddingHorizontal: READER_PADDING },
});
