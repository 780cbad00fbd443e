import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faMapPin} from '@fortawesome/free-solid-svg-icons/faMapPin';
import {faUserPlus} from '@fortawesome/free-solid-svg-icons/faUserPlus';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectIsMinimumPromptDue} from '../../store/planDetail/selectors';
import {getOtherAttendeeCount} from '../../utils/attendance';
import Button from '../shared/Button';
import MinimumPrompt, {type MinimumPromptProps} from './MinimumPrompt';
import PromptCard from './PromptCard';

/** The host's next step: deciding on a plan below its minimum, sharing it, or replacing an approximate pin. */
export default function HostPrompt(props: MinimumPromptProps): React.JSX.Element | null {
  const {plan, onShare} = props;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isMinimumPromptDue = useAppSelector(state => selectIsMinimumPromptDue(state, plan));

  if (isMinimumPromptDue) return <MinimumPrompt {...props} />;
  if (getOtherAttendeeCount(plan) === 0)
    return plan.joinRequestCount > 0 ? null : (
      <PromptCard
        icon={faUserPlus}
        title={t(
          plan.audience === 'invite' ? 'planShare.privatePromptTitle' : 'planShare.promptTitle',
        )}
        message={t('planShare.promptMessage')}>
        <Button
          label={t('planShare.promptAction')}
          icon={faArrowUpFromBracket}
          size="small"
          onPress={onShare}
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
