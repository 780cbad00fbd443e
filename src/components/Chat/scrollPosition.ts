export interface ScrollPosition {
  offset: number;
  contentHeight: number;
  viewportHeight: number;
}

/** Within this distance from the end, the list follows new messages. */
export const END_THRESHOLD = 40;

/**
 * Returns whether the list follows new messages after a scroll event. Only scrolling up stops it: a
 * burst of messages also moves the end away, and measuring rows also lowers the offset slightly.
 */
export function isFollowingAfterScroll(
  wasFollowing: boolean,
  previous: ScrollPosition,
  current: ScrollPosition,
): boolean {
  const {offset, contentHeight, viewportHeight} = current;
  if (contentHeight - offset - viewportHeight <= END_THRESHOLD) return true;
  const tolerance = contentHeight === previous.contentHeight ? 0 : viewportHeight;
  return wasFollowing && previous.offset - offset <= tolerance;
}
