import { clampNumber } from '@/services/clampNumber';

const FINE_SPEED_LIMIT_PT_PER_S = 60;
const FINE_POINTS_PER_POSITION = 6;
const THUMB_HIT_RADIUS = 24;
const MIN_SPEED_WINDOW_MS = 100;
/** Bounds the effect of a pause on the speed of the movement that follows it. */
const MAX_SPEED_WINDOW_MS = 250;

export interface SliderTrack {
  width: number;
  maxPosition: number;
}

export interface TouchSample {
  /** Points from the track's left edge. */
  x: number;
  timeMs: number;
}

export interface SliderDrag {
  /** Fractional; the target section is at `Math.round(position)`. */
  position: number;
  /** The samples of the current speed window, newest first. */
  samples: TouchSample[];
}

function getPositionAtX(track: SliderTrack, x: number): number {
  'worklet';
  return clampNumber(x / track.width, 0, 1) * track.maxPosition;
}

/**
 * Moves toward the touch at no more than twice its speed, so the gap that fine movement left
 * closes without a jump.
 */
function getCoarsePosition(
  track: SliderTrack,
  position: number,
  x: number,
  deltaX: number,
): number {
  'worklet';
  const touchPosition = getPositionAtX(track, x);
  const isPastTrackEnd = deltaX > 0 ? x >= track.width : x <= 0;
  if (isPastTrackEnd) return touchPosition;
  const limit = position + (2 * deltaX * track.maxPosition) / track.width;
  return clampNumber(touchPosition, Math.min(position, limit), Math.max(position, limit));
}

/** A drag that starts on the thumb continues from `position`; any other starts at the touch. */
export function startSliderDrag(
  track: SliderTrack,
  position: number,
  sample: TouchSample,
): SliderDrag {
  'worklet';
  const thumbX = (position / track.maxPosition) * track.width;
  const isOnThumb = Math.abs(sample.x - thumbX) <= THUMB_HIT_RADIUS;
  return { position: isOnThumb ? position : getPositionAtX(track, sample.x), samples: [sample] };
}

export function updateSliderDrag(
  track: SliderTrack,
  drag: SliderDrag,
  sample: TouchSample,
): SliderDrag {
  'worklet';
  const samples = [sample];
  let windowStart = sample;
  for (const olderSample of drag.samples) {
    if (sample.timeMs - windowStart.timeMs >= MIN_SPEED_WINDOW_MS) break;
    samples.push(olderSample);
    windowStart = olderSample;
  }
  const windowMs = clampNumber(sample.timeMs - windowStart.timeMs, 1, MAX_SPEED_WINDOW_MS);
  const speed = (Math.abs(sample.x - windowStart.x) * 1000) / windowMs;
  const deltaX = sample.x - (drag.samples[0] ?? sample).x;

  const position =
    speed < FINE_SPEED_LIMIT_PT_PER_S
      ? drag.position + deltaX / FINE_POINTS_PER_POSITION
      : getCoarsePosition(track, drag.position, sample.x, deltaX);
  return { position: clampNumber(position, 0, track.maxPosition), samples };
}
