import type { ReactNode } from 'react';
import { type LayoutChangeEvent, Pressable, StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TextSegments } from '@/components/ui/TextSegments';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConstitution } from '@/hooks/useConstitution';
import { useTheme } from '@/hooks/useTheme';
import { useUserData } from '@/hooks/useUserData';
import { getCrossReferenceHref } from '@/services/navigation/routes';
import { findParagraphLinks } from '@/services/reader/findParagraphLinks';
import { segmentText } from '@/services/reader/segmentText';
import { radius, spacing } from '@/services/theme/metrics';
import { FONT_FAMILIES, getReaderFontStyle } from '@/services/theme/typography';
import type { Paragraph, Section, TextRange } from '@/types/content';

import type { PageDirection } from './PageSwipe';

const ENUMERATOR_CHARACTER_WIDTH_EM = 0.66;
const VERTICAL_PADDING_EM = 0.4;
/** Below this width an enumerator stands above its item, which leaves room for long words. */
const MIN_HANGING_WINDOW_WIDTH_EM = 13;

interface ReaderParagraphProps {
  section: Section;
  paragraph: Paragraph;
  highlights: TextRange[];
  /** Length of the section's longest enumerator, which sets the margin for all of its items. */
  enumeratorLength: number;
  isMarked: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
  onPress: () => void;
  onLongPress: () => void;
  onTurnPage: (direction: PageDirection) => void;
}

export function ReaderParagraph(props: ReaderParagraphProps): ReactNode {
  const { section, paragraph, highlights, enumeratorLength, isMarked, onTurnPage, ...handlers } =
    props;
  const { colors } = useTheme();
  const constitution = useConstitution();
  const { pushRoute } = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const font = useUserData((state) => state.settings.font);
  const textSize = useUserData((state) => state.settings.textSize);
  const fontStyle = getReaderFontStyle({ font, textSize });
  const links = findParagraphLinks(section, paragraph);
  const segments = segmentText(
    section.text,
    { start: paragraph.bodyStart, end: paragraph.end },
    highlights,
    links,
  );

  const emWidth = fontStyle.fontSize * fontScale;
  const isHanging = width / emWidth >= MIN_HANGING_WINDOW_WIDTH_EM;
  const indentWidth = isHanging
    ? enumeratorLength * ENUMERATOR_CHARACTER_WIDTH_EM * emWidth
    : spacing.sm;
  const indentCount = paragraph.itemPath.length - (paragraph.enumerator ? 1 : 0);
  const padding = {
    paddingLeft: spacing.md + indentCount * indentWidth,
    paddingVertical: Math.round(VERTICAL_PADDING_EM * emWidth),
  };

  function openSection(sectionId: string): void {
    const link = links.find(({ targetId }) => targetId === sectionId);
    if (link) pushRoute(getCrossReferenceHref(constitution, link));
  }

  const actionsByLabel = new Map([
    ['Copy or share paragraph', handlers.onLongPress],
    ...links.map(
      ({ phrase, targetId }) => [`Open ${phrase}`, () => openSection(targetId)] as const,
    ),
    ['Next section', () => onTurnPage(1)],
    ['Previous section', () => onTurnPage(-1)],
  ]);

  return (
    <Pressable
      {...handlers}
      testID="paragraph"
      accessibilityActions={[...actionsByLabel.keys()].map((label) => ({ name: label, label }))}
      onAccessibilityAction={(event) => actionsByLabel.get(event.nativeEvent.actionName)?.()}
      style={[
        styles.paragraph,
        isHanging && styles.hanging,
        padding,
        isMarked && { backgroundColor: colors.surfaceMuted },
      ]}
    >
      {paragraph.enumerator !== null && (
        <AppText
          color="accent"
          style={[
            fontStyle,
            styles.enumerator,
            { minWidth: indentWidth, fontFamily: FONT_FAMILIES[font].strong },
          ]}
        >
          {paragraph.enumerator}
        </AppText>
      )}
      <AppText style={[fontStyle, isHanging && styles.body]}>
        <TextSegments segments={segments} font={font} onPressLink={openSection} />
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  paragraph: {
    marginHorizontal: -spacing.md,
    paddingRight: spacing.md,
    borderRadius: radius.control,
  },
  hanging: { flexDirection: 'row' },
  enumerator: { paddingRight: spacing.xs, flexShrink: 0 },
  body: { flex: 1, minWidth: 0 },
});
