import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';
import { FONT_FAMILIES } from '@/services/theme/typography';
import type { TextSegment } from '@/types/reader';
import type { ReaderFont } from '@/types/userData';

import { TextSpan } from './AppText';

interface TextSegmentsProps {
  segments: TextSegment[];
  font: ReaderFont;
  onPressLink?: (targetId: string) => void;
}

/** The children of an `AppText` that has highlights or links. */
export function TextSegments({ segments, font, onPressLink }: TextSegmentsProps): ReactNode {
  const { colors } = useTheme();
  const highlightStyle = {
    backgroundColor: colors.highlight,
    fontFamily: FONT_FAMILIES[font].strong,
  };
  const linkStyle = { color: colors.primary, textDecorationLine: 'underline' } as const;

  return segments.map(({ start, text, isHighlighted, linkTargetId }) => {
    if (linkTargetId !== null) {
      return (
        <TextSpan
          key={start}
          role="link"
          onPress={() => onPressLink?.(linkTargetId)}
          style={[linkStyle, isHighlighted && highlightStyle]}
        >
          {text}
        </TextSpan>
      );
    }
    if (!isHighlighted) return text;
    return (
      <TextSpan key={start} testID="highlight" style={highlightStyle}>
        {text}
      </TextSpan>
    );
  });
}
