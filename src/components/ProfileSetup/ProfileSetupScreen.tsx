import {useCommand} from '../../hooks/useCommand';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {requestLocationPermission} from '../../store/location/requests';
import {selectLocationPermission} from '../../store/location/selectors';
import {api} from '../../store/requests/api';
import ProfileFields from '../ProfileForm/ProfileFields';
import {useProfileForm} from '../ProfileForm/useProfileForm';
import Button from '../shared/Button';
import FailureNotice from '../shared/FailureNotice';
import Screen from '../shared/Screen';
import ScreenHeader from '../shared/ScreenHeader';
import StepHeading from '../Welcome/StepHeading';
import AccountMenu from './AccountMenu';
import LocationCard from './LocationCard';

export default function ProfileSetupScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const permission = useAppSelector(selectLocationPermission);
  const permissionRequest = useCommand(requestLocationPermission);
  const update = useCommand(api.updateCurrentUser, {failureDisplay: 'inline'});
  const profileForm = useProfileForm(values => {
    const saveProfile = (): void => update.run(values);
    // Saving the name opens Explore, which needs the permission result.
    if (permission === null)
      permissionRequest.run(undefined, {onSuccess: saveProfile, onFailure: saveProfile});
    else saveProfile();
  });
  const isBusy =
    update.isPending || permissionRequest.isPending || profileForm.pendingUpload !== undefined;

  return (
    <Screen
      surface="card"
      isScrollable
      isPadded
      hasFooterBorder={false}
      header={<ScreenHeader actions={<AccountMenu />} />}
      footer={
        <>
          <FailureNotice failure={update.failure} onRetry={profileForm.submitForm} />
          <Button label={t('common.continue')} isBusy={isBusy} onPress={profileForm.submitForm} />
        </>
      }>
      <StepHeading title={t('profileForm.setupTitle')}>{t('profileForm.setupIntro')}</StepHeading>
      <ProfileFields profileForm={profileForm} />
      <LocationCard
        permission={permission}
        isRequesting={permissionRequest.isPending}
        onRequest={permissionRequest.run}
      />
    </Screen>
  );
}
