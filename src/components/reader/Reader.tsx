import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchSheet } from '@/components/search/SearchSheet';
import { Fade } from '@/components/ui/Fade';
import { ModalBackground } from '@/components/ui/ModalLayer';
import { Toast } from '@/components/ui/Toast';
import { useFocusMode } from '@/hooks/useFocusMode';
import { useRecentRead } from '@/hooks/useRecentRead';
import { useSectionNavigation } from '@/hooks/useSectionNavigation';
import { useStableTopInset } from '@/hooks/useStableTopInset';
import { useTheme } from '@/hooks/useTheme';
import type { Section } from '@/types/content';
import type { ReaderParams } from '@/types/reader';

import { MoreSheet } from './MoreSheet';
import { ParagraphSheet, type ParagraphSelection } from './ParagraphSheet';
import { ProgressMarker } from './ProgressMarker';
import { DEFAULT_FOOTER_HEIGHT, ReaderFooter } from './ReaderFooter';
import { DEFAULT_HEADER_HEIGHT, ReaderHeader } from './ReaderHeader';
import { ReaderPage } from './ReaderPage';

interface ReaderProps {
  section: Section;
  params: ReaderParams;
}

/** The controls overlay the page, so no line moves when Focus mode hides them. */
export function Reader({ section, params }: ReaderProps): ReactNode {
  const { colors, statusBarStyle } = useTheme();
  const insets = useSafeAreaInsets();
  const topInset = useStableTopInset();
  const scrollFraction = useSharedValue(0);
  const navigation = useSectionNavigation(section, scrollFraction);
  const { isFocusMode, enterFocusMode, toggleFocusMode } = useFocusMode();
  const [headerHeight, setHeaderHeight] = useState(DEFAULT_HEADER_HEIGHT);
  const [footerHeight, setFooterHeight] = useState(DEFAULT_FOOTER_HEIGHT + insets.bottom);
  const [openSheet, setOpenSheet] = useState<'more' | 'paragraph' | 'search' | null>(null);
  const [selection, setSelection] = useState<ParagraphSelection>({ section, paragraphIndex: 0 });
  useRecentRead(section.id);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function selectParagraph(paragraphIndex: number): void {
    setSelection({ section, paragraphIndex });
    setOpenSheet('paragraph');
  }

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <Stack.Screen
        options={{
          statusBarHidden: isFocusMode,
          statusBarAnimation: 'fade',
          statusBarStyle,
        }}
      />
      <ModalBackground isCovered={openSheet !== null}>
        <View
          style={[
            styles.fill,
            { marginTop: topInset, marginLeft: insets.left, marginRight: insets.right },
          ]}
        >
          <Fade isVisible={!isFocusMode} style={[styles.topEdge, styles.header]}>
            <ReaderHeader
              section={section}
              scrollFraction={scrollFraction}
              onOpenMore={() => setOpenSheet('more')}
              onHeightChange={setHeaderHeight}
            />
          </Fade>
          <ReaderPage
            key={JSON.stringify(params)}
            section={section}
            params={params}
            controlHeights={{ headerHeight, footerHeight }}
            scrollFraction={scrollFraction}
            selectedParagraphIndex={openSheet === 'paragraph' ? selection.paragraphIndex : null}
            onPress={toggleFocusMode}
            onUserScrollDown={enterFocusMode}
            onSelectParagraph={selectParagraph}
            onTurnPage={navigation.goToPosition}
          />
          <View style={styles.topEdge}>
            <ProgressMarker scrollFraction={scrollFraction} />
          </View>
          <Fade isVisible={!isFocusMode} style={styles.bottomEdge}>
            <ReaderFooter
              section={section}
              navigation={navigation}
              onHeightChange={setFooterHeight}
            />
          </Fade>
        </View>
      </ModalBackground>
      <MoreSheet
        section={section}
        isOpen={openSheet === 'more'}
        onClose={closeSheet}
        onOpenSearch={() => setOpenSheet('search')}
      />
      <ParagraphSheet
        selection={selection}
        isOpen={openSheet === 'paragraph'}
        onClose={closeSheet}
      />
      <SearchSheet isOpen={openSheet === 'search'} onClose={closeSheet} />
      <Toast bottomOffset={isFocusMode ? insets.bottom : footerHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  topEdge: { position: 'absolute', top: 0, left: 0, right: 0 },
  bottomEdge: { position: 'absolute', bottom: 0, left: 0, right: 0 },
  // First in reading order, but drawn above the page.
  header: { zIndex: 1 },
});
