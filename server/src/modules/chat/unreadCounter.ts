export type CountableMessage = [sequenceNumber: number, senderId: string | null];

type UnreadCounter = (readPosition: number, excludedSenderIds: readonly string[]) => number;

/** Binary search in `sequenceNumbers`, which are in descending order. */
function countGreater(sequenceNumbers: readonly number[], readPosition: number): number {
  let low = 0;
  let high = sequenceNumbers.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((sequenceNumbers[middle] ?? 0) > readPosition) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Indexes a chat's `messages`, newest first, so that each attendee's count takes logarithmic time. */
export function createUnreadCounter(messages: readonly CountableMessage[]): UnreadCounter {
  const sequenceNumbers = messages.map(([sequenceNumber]) => sequenceNumber);
  const sequenceNumbersBySenderId = new Map<string | null, number[]>();
  for (const [sequenceNumber, senderId] of messages) {
    const senderNumbers = sequenceNumbersBySenderId.get(senderId) ?? [];
    senderNumbers.push(sequenceNumber);
    sequenceNumbersBySenderId.set(senderId, senderNumbers);
  }
  return (readPosition, excludedSenderIds) =>
    [...new Set(excludedSenderIds)].reduce(
      (count, senderId) =>
        count - countGreater(sequenceNumbersBySenderId.get(senderId) ?? [], readPosition),
      countGreater(sequenceNumbers, readPosition),
    );
}
