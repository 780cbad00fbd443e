import {screen} from '@testing-library/react-native';
import {CURRENT_USER} from '../../support/fixtures';
import {renderApp} from '../../support/renderApp';

it.each([
  [3, '\n'],
  [50, ' '],
])('joins the %i lines of a bio with %j', async (lineCount, expectedSeparator) => {
  const lines = Array(lineCount).fill('Yo');

  await renderApp(
    {name: 'Profile', params: {userId: CURRENT_USER.id}},
    {user: {...CURRENT_USER, bio: lines.join('\n')}},
  );

  expect(screen.getByText(/^Yo\s/).children).toEqual([lines.join(expectedSeparator)]);
});
