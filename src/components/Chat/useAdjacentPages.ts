import {LIMITS} from '@nowish/contract';
import {useCommand} from '../../hooks/useCommand';
import {useAppStore} from '../../hooks/useStore';
import {selectChatHistory} from '../../store/chat/selectors';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {api} from '../../store/requests/api';
import type {ChatRow} from './chatRows';

export interface IndexRange {
  startIndex: number;
  endIndex: number;
}

interface AdjacentPages {
  isPending: boolean;
  /** Fetches the page before or after the shown messages if `visibleRange` is near that end. */
  fetchNear: (visibleRange: IndexRange) => void;
}

const PREFETCH_ROW_COUNT = 6;

/** Joins and leaves collapse to one row, so a run of them is read in the largest pages. */
function getPageSize(edgeRow: ChatRow | undefined): number {
  return edgeRow?.attendanceEvents ? LIMITS.pageSize.max : LIMITS.pageSize.default;
}

export function useAdjacentPages(planId: string, rows: ChatRow[]): AdjacentPages {
  const store = useAppStore();
  const page = useCommand(api.listMessages, {scope: planId});

  function fetchNear({startIndex, endIndex}: IndexRange): void {
    if (page.isPending || selectIsOffline(store.getState())) return;
    const {excerpt, ...history} = selectChatHistory(store.getState(), planId);
    const {messages} = excerpt ?? history;
    const hasOlderMessages = excerpt ? excerpt.afterSequenceNumber > 0 : history.hasOlderMessages;
    if (excerpt && endIndex >= rows.length - PREFETCH_ROW_COUNT)
      page.run({
        planId,
        afterSequenceNumber: messages.at(-1)?.sequenceNumber,
        limit: getPageSize(rows.at(-1)),
      });
    else if (hasOlderMessages && startIndex < PREFETCH_ROW_COUNT)
      page.run({
        planId,
        beforeSequenceNumber: messages[0]?.sequenceNumber,
        limit: getPageSize(rows[0]),
      });
  }

  return {isPending: page.isPending, fetchNear};
}
