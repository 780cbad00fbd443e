import {LIMITS} from '@nowish/contract';
import {FlashList} from '@shopify/flash-list';
import {act, screen} from '@testing-library/react-native';
import {createId, PLAN} from '../support/fixtures';
import {flushUpdates, renderApp} from '../support/renderApp';

function getListProps() {
  return screen.UNSAFE_getByType(FlashList).props;
}

it.each([
  [1, [undefined]],
  [3, [150]],
  [5, [200, 50]],
])(
  'reloads %d loaded pages after a resync, with the limits %j',
  async (pageCount, expectedLimits) => {
    const users = Array.from({length: 400}, (_, index) => ({
      id: createId(100 + index),
      displayName: `User ${index}`,
      photoUrl: null,
      role: 'attendee',
      planPitch: PLAN.pitch,
      sharedAt: PLAN.startAt,
    }));
    const listRecentPeople = jest.fn(({cursor = '0', limit = LIMITS.pageSize.default}) => {
      const endIndex = Number(cursor) + limit;
      return {items: users.slice(Number(cursor), endIndex), nextCursor: String(endIndex)};
    });
    const {emitServerEvent} = await renderApp(
      {name: 'RecentPeople'},
      {responses: {listRecentPeople}},
    );
    for (let pageIndex = 1; pageIndex < pageCount; pageIndex += 1) {
      act(() => getListProps().onEndReached());
      await flushUpdates();
    }
    users.shift();
    listRecentPeople.mockClear();

    await emitServerEvent('resync', {scopes: ['plans'], maxDelayMs: 0});

    expect(getListProps().data).toEqual(users.slice(0, pageCount * LIMITS.pageSize.default));
    expect(listRecentPeople.mock.calls.map(([{limit}]) => limit)).toEqual(expectedLimits);
  },
);
