import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faMapPin} from '@fortawesome/free-solid-svg-icons/faMapPin';
import {faUserPlus} from '@fortawesome/free-solid-svg-icons/faUserPlus';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {StoredPlan} from '../../types/StoredPlan';
import Button from '../shared/Button';
import PromptCard from './PromptCard';
import {usePlanSharing} from './usePlanSharing';

interface HostPromptProps {
  plan: StoredPlan;
}

/** Asks the host to share a plan that nobody has joined, then to replace an approximate pin. */
export default function HostPrompt({plan}: HostPromptProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {shareLink} = usePlanSharing(plan);

  if (plan.goingCount === 1)
    return (
      <PromptCard
        icon={faUserPlus}
        title={t('planShare.promptTitle')}
        message={t('planShare.promptMessage')}>
        <Button
          label={t('planShare.promptAction')}
          icon={faArrowUpFromBracket}
          size="small"
          onPress={shareLink}
        />
      </PromptCard>
    );
  if (!plan.place.isApproximate) return null;
  return (
    <PromptCard
      icon={faMapPin}
      title={t('planDetail.meetingPointTitle')}
      message={t('planDetail.meetingPointMessage')}>
      <Button
        label={t('planDetail.meetingPointAction')}
        size="small"
        onPress={() => navigation.navigate('PlacePicker', {planId: plan.id, isMeetingPoint: true})}
      />
    </PromptCard>
  );
}
