import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useSheet} from '../../hooks/useSheet';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser} from '../../hooks/useUsers';
import DeleteAccountSheet from '../Settings/DeleteAccountSheet';
import SignOutSheet from '../Settings/SignOutSheet';
import IconButton from '../shared/IconButton';
import OptionsSheet from '../shared/OptionsSheet';

export default function AccountMenu(): React.JSX.Element {
  const {t} = useTranslation();
  const {email} = useCurrentUser();
  const menu = useSheet();
  const signOutSheet = useSheet();
  const deletionSheet = useSheet();
  return (
    <>
      <IconButton icon={faEllipsis} label={t('common.moreOptions')} onPress={menu.open} />
      <OptionsSheet
        {...menu.props}
        title={t('profileForm.accountMenu')}
        subtitle={email}
        options={[
          {label: t('settings.signOut'), icon: faRightFromBracket, onSelect: signOutSheet.open},
          {
            label: t('deleteAccount.action'),
            icon: faTrash,
            isDestructive: true,
            onSelect: deletionSheet.open,
          },
        ]}
      />
      <SignOutSheet {...signOutSheet.props} />
      <DeleteAccountSheet {...deletionSheet.props} />
    </>
  );
}
