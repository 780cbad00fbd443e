import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {faUsers} from '@fortawesome/free-solid-svg-icons/faUsers';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAppDispatch} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {safetyTipsDismissed} from '../../store/planDetail/slice';
import Button from '../shared/Button';
import IconLine from '../shared/IconLine';
import PromptCard from './PromptCard';

export default function SafetyTips(): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  useAnnouncement(t('safetyTips.notice'));
  return (
    <PromptCard
      icon={faShieldHalved}
      title={t('safetyTips.title')}
      message={t('safetyTips.message')}>
      <IconLine icon={faUsers} text={t('safetyTips.meetInPublic')} />
      <IconLine icon={faLocationDot} text={t('safetyTips.tellFriend')} />
      <IconLine icon={faFlag} text={t('safetyTips.leaveAnyTime')} />
      <Button
        label={t('safetyTips.dismiss')}
        variant="outlined"
        size="small"
        onPress={() => dispatch(safetyTipsDismissed())}
      />
    </PromptCard>
  );
}
