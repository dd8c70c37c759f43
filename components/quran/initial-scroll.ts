import type { FlashListRef } from '@shopify/flash-list';

// FlashList reaches a distant verse reliably only when it mounts there, with `initialScrollIndex` and these two functions.

/**
 * FlashList estimates heights per item type. If its estimate for the items before `initialIndex` changes during the first
 * layout, it leaves stale offsets after that index and those verses stay blank. A separate type prevents it.
 */
export function getVerseItemType(index: number, initialIndex: number | undefined): string {
  return index < (initialIndex ?? 0) ? 'earlierVerse' : 'verse';
}

/** The initial offset comes from estimated heights, so it is corrected in `onLoad`, once the nearby verses are measured. */
export function correctInitialScroll<Item>(list: FlashListRef<Item> | null, initialIndex: number | undefined): void {
  if (initialIndex) void list?.scrollToIndex({ index: initialIndex });
}
