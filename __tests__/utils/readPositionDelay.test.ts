import {getFirstSaveDelayMs} from '../../src/utils/readPositionDelay';

afterEach(() => jest.restoreAllMocks());

it.each([
  [6, 1030],
  [2000, 11_000],
  [100_000, 11_000],
])('spreads the first saves of %i attendees from 1,000 to %i ms', (goingCount, maxDelayMs) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(0).mockReturnValueOnce(1);

  expect([getFirstSaveDelayMs(goingCount), getFirstSaveDelayMs(goingCount)]).toEqual([
    1000,
    maxDelayMs,
  ]);
});
