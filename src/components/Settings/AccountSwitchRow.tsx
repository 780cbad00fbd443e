import type {CurrentUserUpdate} from '@nowish/contract';
import {useId, useState} from 'react';
import {useCommand} from '../../hooks/useCommand';
import {api} from '../../store/requests/api';
import type {ListRowProps} from '../shared/ListRow';
import SwitchRow from '../shared/SwitchRow';

interface AccountSwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  createUpdate: (isOn: boolean) => CurrentUserUpdate;
}

/** A switch that is stored in the account. It moves optimistically and reverts if the save fails. */
export default function AccountSwitchRow({
  isOn,
  createUpdate,
  ...rowProps
}: AccountSwitchRowProps): React.JSX.Element {
  const update = useCommand(api.updateCurrentUser, {scope: useId()});
  const [pendingValue, setPendingValue] = useState(isOn);

  function saveValue(value: boolean): void {
    if (update.isPending) return;
    setPendingValue(value);
    update.run(createUpdate(value));
  }

  return (
    <SwitchRow {...rowProps} isOn={update.isPending ? pendingValue : isOn} onChange={saveValue} />
  );
}
