import {fireEvent, screen} from '@testing-library/react-native';
import ApiError from '../../../src/services/ApiError';
import {GROUP, HOST, REPORT} from '../../support/fixtures';
import {flushUpdates, renderApp} from '../../support/renderApp';

function rejectAsNotFound() {
  throw new ApiError({code: 'NOT_FOUND', message: 'Not found'});
}

it.each([
  ['group', GROUP.id, {name: 'Group', params: {groupId: GROUP.id}}],
  ['user', HOST.id, {name: 'Profile', params: {userId: HOST.id}}],
])('reports an unavailable %s', async (targetType, targetId, route) => {
  const createReport = jest.fn(() => ({id: REPORT.id}));
  await renderApp(route, {
    responses: {getGroup: rejectAsNotFound, getProfile: rejectAsNotFound, createReport},
  });

  for (const label of [/^Report this/, 'Harassment', 'Submit report']) {
    fireEvent.press(screen.getByText(label));
    await flushUpdates();
  }

  expect(createReport.mock.calls).toEqual([[{targetType, targetId, reason: 'Harassment'}]]);
  expect(screen.queryByText(HOST.displayName, {exact: false})).toBeNull();
});
