import type {CurrentUserUpdate} from '@nowish/contract';
import {api} from '../../store/requests/api';
import SavedSwitchRow, {type SavedSwitchProps} from './SavedSwitchRow';

export default function AccountSwitchRow(
  props: SavedSwitchProps<CurrentUserUpdate>,
): React.JSX.Element {
  return <SavedSwitchRow {...props} request={api.updateCurrentUser} />;
}
