import {useRef} from 'react';
import {v4 as createUuid} from 'uuid';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useScreenState} from '../../hooks/useScreenState';
import type {SheetVisibility} from '../../hooks/useSheet';
import {useSheetCommand} from '../../hooks/useSheetCommand';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser} from '../../hooks/useUsers';
import {createGroup} from '../../store/groups/requests';
import GroupNameSheet from './GroupNameSheet';

interface NewGroupSheetProps extends SheetVisibility {
  sourcePlanId?: string;
}

/** Creates a group, then opens it. */
export default function NewGroupSheet({
  sourcePlanId,
  ...visibility
}: NewGroupSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const userId = useCurrentUser().id;
  const creation = useSheetCommand(createGroup, {
    scope: sourcePlanId,
    isVisible: visibility.isVisible,
  });
  // Lasts from the first submission until the sheet closes, so that a retry creates no second group.
  const [pendingClientId, setPendingClientId] = useScreenState<string | null>(
    'groupClientId',
    null,
  );
  const [createdCount, setCreatedCount] = useScreenState('createdGroupCount', 0);
  const createdGroupId = useRef<string>(null);

  function submitGroup(name: string): void {
    const clientId = pendingClientId ?? createUuid();
    setPendingClientId(clientId);
    creation.run(
      {clientId, name, sourcePlanId, userId},
      {
        onSuccess(group) {
          createdGroupId.current = group.id;
          visibility.onClose();
        },
      },
    );
  }

  function handleDismissed(): void {
    if (visibility.isVisible) return;
    setPendingClientId(null);
    const groupId = createdGroupId.current;
    createdGroupId.current = null;
    if (!groupId) return;
    setCreatedCount(createdCount + 1);
    navigation.navigate('Group', {groupId});
  }

  return (
    <GroupNameSheet
      {...visibility}
      draftKey={`newGroup:${sourcePlanId ?? createdCount}`}
      title={t(sourcePlanId ? 'groups.nameTitle' : 'groups.new')}
      hint={t(sourcePlanId ? 'groups.keepHint' : 'groups.newHint')}
      submitLabel={t('groups.create')}
      command={creation}
      onSubmit={submitGroup}
      onDismissed={handleDismissed}
    />
  );
}
