import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGestureEvent, usePanGesture } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { getAdjustableProps } from '@/components/ui/getAdjustableProps';
import { useTheme } from '@/hooks/useTheme';
import { getLetterAtFraction, sampleLetters } from '@/services/gestures/letterRail';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/services/theme/metrics';

const MIN_LETTER_SIZE = 18;

interface LetterRailProps {
  /** In alphabetical order. */
  availableLetters: string[];
  currentLetter: string;
  onSelect: (letter: string) => void;
}

export function LetterRail({
  availableLetters,
  currentLetter,
  onSelect,
}: LetterRailProps): ReactNode {
  const { colors } = useTheme();
  const [railHeight, setRailHeight] = useState(0);
  const [letterHeight, setLetterHeight] = useState(MIN_LETTER_SIZE);
  const touchedLetterRef = useRef<string>(undefined);
  const visibleLetters = sampleLetters(railHeight / letterHeight);
  const markedLetter = visibleLetters.findLast((letter) => letter <= currentLetter);

  function selectLetter(letter: string | undefined): void {
    touchedLetterRef.current = letter;
    if (letter !== undefined) onSelect(letter);
  }

  function getTouchedLetter(event: PanGestureEvent): string | undefined {
    return getLetterAtFraction(availableLetters, event.y / railHeight, visibleLetters.length);
  }

  function handleTouchStart(event: PanGestureEvent): void {
    selectLetter(getTouchedLetter(event));
  }

  function handleTouchMove(event: PanGestureEvent): void {
    const letter = getTouchedLetter(event);
    if (letter !== touchedLetterRef.current) selectLetter(letter);
  }

  const gesture = usePanGesture({
    testID: 'letter-rail',
    disableReanimated: true,
    minDistance: 0,
    onBegin: handleTouchStart,
    onUpdate: handleTouchMove,
  });

  const adjustableProps = getAdjustableProps({
    label: 'Jump to letter',
    value: Math.max(0, availableLetters.indexOf(currentLetter)),
    maxValue: availableLetters.length - 1,
    valueText: currentLetter,
    onChange: (index) => onSelect(availableLetters[index] ?? currentLetter),
  });

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          {...adjustableProps}
          onLayout={(event) => setRailHeight(event.nativeEvent.layout.height)}
          style={styles.rail}
        >
          {visibleLetters.map((letter, index) => {
            const isMarked = letter === markedLetter;
            const isAvailable = isMarked || availableLetters.includes(letter);
            return (
              <View
                key={letter}
                aria-disabled={!isAvailable}
                onLayout={
                  index === 0
                    ? (event) =>
                        setLetterHeight(Math.max(MIN_LETTER_SIZE, event.nativeEvent.layout.height))
                    : undefined
                }
                style={[
                  styles.letter,
                  { backgroundColor: isMarked ? colors.primary : colors.background },
                  !isAvailable && styles.unavailable,
                ]}
              >
                <AppText variant="smallLabel" color={isMarked ? 'onPrimary' : 'primary'}>
                  {isMarked ? currentLetter : letter}
                </AppText>
              </View>
            );
          })}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: spacing.md, right: 0, bottom: radius.sheet + spacing.sm },
  rail: {
    flex: 1,
    width: MIN_TOUCH_TARGET,
    paddingLeft: spacing.md,
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  letter: {
    minWidth: MIN_LETTER_SIZE,
    minHeight: MIN_LETTER_SIZE,
    borderRadius: MIN_LETTER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unavailable: { opacity: 0.3 },
});
