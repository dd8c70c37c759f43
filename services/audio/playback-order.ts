import { hasBasmalaHeader } from '@/services/quran/verse-reference';
import type { VerseRange } from '@/types/quran';

import { BASMALA_AYAH } from './audio-sources';

/** A count is the total number of times played, and may be `Infinity`. */
export interface PlaybackPlan extends VerseRange {
  verseRepeatCount: number;
  rangeRepeatCount: number;
}

/** `ayah` may be `BASMALA_AYAH`. Iterations are 1-based. */
export interface PlaybackPosition {
  ayah: number;
  verseIteration: number;
  rangeIteration: number;
}

/** Returns the position at which playback of `ayah` starts: the basmala when one precedes it. */
export function getStartPosition(surah: number, ayah: number, rangeIteration = 1): PlaybackPosition {
  return { ayah: ayah === 1 && hasBasmalaHeader(surah) ? BASMALA_AYAH : ayah, verseIteration: 1, rangeIteration };
}

/** Returns the position after all repetitions of the current verse, or null at the end of `plan`. */
export function getNextVersePosition(plan: PlaybackPlan, position: PlaybackPosition): PlaybackPosition | null {
  if (position.ayah < plan.toAyah) return { ...position, ayah: position.ayah + 1, verseIteration: 1 };
  if (position.rangeIteration >= plan.rangeRepeatCount) return null;
  return getStartPosition(plan.surah, plan.fromAyah, position.rangeIteration + 1);
}

/** Returns the position that follows when the recording at `position` ends, or null at the end of `plan`. */
export function getNextPosition(plan: PlaybackPlan, position: PlaybackPosition): PlaybackPosition | null {
  const isRepeated = position.ayah !== BASMALA_AYAH && position.verseIteration < plan.verseRepeatCount;
  return isRepeated
    ? { ...position, verseIteration: position.verseIteration + 1 }
    : getNextVersePosition(plan, position);
}

/** Returns the previous verse of `plan`, or the start of `plan` from its first verse. */
export function getPreviousVersePosition(plan: PlaybackPlan, position: PlaybackPosition): PlaybackPosition {
  return getStartPosition(plan.surah, Math.max(plan.fromAyah, position.ayah - 1), position.rangeIteration);
}
