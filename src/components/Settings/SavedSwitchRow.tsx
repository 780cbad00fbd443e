import {useId, useState} from 'react';
import {useCommand} from '../../hooks/useCommand';
import type {Request} from '../../store/requests/createRequest';
import type {ListRowProps} from '../shared/ListRow';
import SwitchRow from '../shared/SwitchRow';

export interface SavedSwitchProps<Update> extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon'
> {
  isOn: boolean;
  createUpdate: (isOn: boolean) => Update;
}

/** A switch that `request` stores. It moves optimistically and reverts if the save fails. */
export default function SavedSwitchRow<Update, Result>({
  request,
  isOn,
  createUpdate,
  ...rowProps
}: SavedSwitchProps<NoInfer<Update>> & {request: Request<Update, Result>}): React.JSX.Element {
  const update = useCommand(request, {scope: useId()});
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
