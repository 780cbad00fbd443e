import {screen} from '@testing-library/react-native';
import {CURRENT_USER} from '../../support/fixtures';
import {renderApp} from '../../support/renderApp';

it("shows another device's change while it has no edit", async () => {
  const user = {...CURRENT_USER, nearbyAlert: {categories: ['coffee'], radiusKm: 5}};
  const {emitServerEvent} = await renderApp({name: 'NearbyAlerts'}, {user});
  expect(screen.getByText('Categories')).toBeOnTheScreen();

  await emitServerEvent('current_user_changed', {user: {...user, nearbyAlert: null}});

  expect(screen.queryByText('Categories')).toBeNull();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});
