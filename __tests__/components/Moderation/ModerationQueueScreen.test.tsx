import {fireEvent, screen} from '@testing-library/react-native';
import ApiError from '../../../src/services/ApiError';
import {REPORT} from '../../support/fixtures';
import {flushUpdates, renderApp} from '../../support/renderApp';

function renderQueue(overrides, resolveReport = jest.fn()) {
  const listReports = {items: [{...REPORT, ...overrides}], nextCursor: null};
  return renderApp({name: 'ModerationQueue'}, {responses: {listReports, resolveReport}});
}

async function pressLastButton(name) {
  fireEvent.press(screen.getAllByRole('button', {name}).at(-1));
  await flushUpdates();
}

it.each([
  ['deleted', {targetUser: null}, 'Deleted user'],
  ['suspended', {isTargetUserSuspended: true}, 'Suspended'],
])(
  'offers removal and no suspension when the author is %s',
  async (_state, overrides, expectedText) => {
    await renderQueue(overrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Remove content'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Suspend account'})).toBeNull();
  },
);

it('sends the types of content that the moderator switched off', async () => {
  const resolveReport = jest.fn();
  await renderQueue({targetType: 'user', evidenceCounts: {profile: 1, message: 3}}, resolveReport);

  await pressLastButton('Remove content');
  fireEvent.press(screen.getByRole('switch', {name: '3 messages'}));
  await pressLastButton('Remove content');

  expect(resolveReport.mock.calls).toEqual([
    [{reportId: REPORT.id, action: 'remove_content', retainedSourceTypes: ['message']}],
  ]);
});

it('shows REPORT_RESOLVED without Retry', async () => {
  const failure = {code: 'REPORT_RESOLVED', message: 'Another moderator has resolved it'};
  await renderQueue({}, () => {
    throw new ApiError(failure);
  });

  await pressLastButton('Dismiss report');
  await pressLastButton('Dismiss report');

  expect(screen.getByText(failure.message)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
});
