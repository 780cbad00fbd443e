import type {FlashListRef} from '@shopify/flash-list';
import type {ChatRow} from './chatRows';

type ChatList = FlashListRef<ChatRow>;

/** Leaves the end of the previous message in view above a target. */
export const TARGET_POSITION = {viewOffset: -72};
const MAX_SCROLL_COUNT = 3;
const OFFSET_TOLERANCE = 2;

/** Is negative if all rows fit in the viewport. Excludes the bottom padding. */
export function getOverflowHeight(list: ChatList): number {
  const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
  return contentHeight - list.getWindowSize().height;
}

export function isSameOffset(first: number, second: number): boolean {
  return Math.abs(first - second) <= OFFSET_TOLERANCE;
}

function getTargetOffset(list: ChatList, index: number): number {
  const rowOffset = list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
  return Math.max(0, Math.min(rowOffset + TARGET_POSITION.viewOffset, getOverflowHeight(list)));
}

/**
 * Scrolls the row at `index` to `TARGET_POSITION`, and again if rows that are measured during the
 * scroll move it.
 */
export async function scrollToRow(
  list: ChatList,
  index: number,
  isCurrent: () => boolean,
): Promise<void> {
  for (let scrollCount = 0; scrollCount < MAX_SCROLL_COUNT; scrollCount += 1) {
    const previousOffset = getTargetOffset(list, index);
    await list.scrollToIndex({index, ...TARGET_POSITION});
    if (!isCurrent()) return;
    const offset = getTargetOffset(list, index);
    if (offset === previousOffset || isSameOffset(list.getAbsoluteLastScrollOffset(), offset))
      return;
  }
}
