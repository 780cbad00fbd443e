import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faUserMinus} from '@fortawesome/free-solid-svg-icons/faUserMinus';
import type {Group} from '@nowish/contract';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useSheet} from '../../hooks/useSheet';
import {useSheetCommand} from '../../hooks/useSheetCommand';
import {useAppDispatch} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser, useUser} from '../../hooks/useUsers';
import {reportOpened} from '../../store/report/slice';
import {api} from '../../store/requests/api';
import IconButton from '../shared/IconButton';
import OptionsSheet, {type SheetOption} from '../shared/OptionsSheet';
import GroupNameSheet from './GroupNameSheet';
import {useGroupName} from './useGroupName';

interface GroupMenuProps {
  group: Group;
}

export default function GroupMenu({group}: GroupMenuProps): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const groupId = group.id;
  const isOwner = useCurrentUser().id === group.ownerId;
  const owner = useUser(group.ownerId);
  const menu = useSheet();
  const nameSheet = useSheet('renameGroup');
  const rename = useSheetCommand(api.renameGroup, {
    scope: groupId,
    isVisible: nameSheet.props.isVisible,
  });
  const ownerOptions: SheetOption[] = [
    {label: t('groups.rename'), icon: faPen, onSelect: nameSheet.open},
    {
      label: t('groups.manageMembers'),
      icon: faUserMinus,
      onSelect: () => navigation.navigate('GroupMembers', {groupId}),
    },
  ];
  const memberOptions: SheetOption[] = [
    {
      label: t('report.title.group'),
      icon: faFlag,
      isDestructive: true,
      onSelect: () => dispatch(reportOpened({targetType: 'group', targetId: groupId, user: owner})),
    },
  ];
  return (
    <>
      <IconButton icon={faEllipsis} label={t('common.moreOptions')} onPress={() => menu.open()} />
      <OptionsSheet
        {...menu.props}
        title={useGroupName(group.name)}
        options={isOwner ? ownerOptions : memberOptions}
      />
      <GroupNameSheet
        {...nameSheet.props}
        draftKey={`renameGroup:${groupId}`}
        title={t('groups.rename')}
        initialName={group.name}
        submitLabel={t('common.save')}
        command={rename}
        onSubmit={name => rename.run({groupId, name}, {onSuccess: nameSheet.props.onClose})}
      />
    </>
  );
}
