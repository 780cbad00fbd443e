import {isAnyOf} from '@reduxjs/toolkit';
import {put, take} from 'typed-redux-saga';
import type {Saga} from '../sagaEffects';
import {noticeActionPressed, noticeDismissed, noticeShown, type NoticeContent} from './slice';

/** Returns whether the user pressed the action before the notice was dismissed or replaced. */
export function* showActionNotice(content: NoticeContent & {actionLabel: string}): Saga<boolean> {
  yield* put(noticeShown(content));
  return noticeActionPressed.match(
    yield* take(isAnyOf(noticeActionPressed, noticeDismissed, noticeShown)),
  );
}
