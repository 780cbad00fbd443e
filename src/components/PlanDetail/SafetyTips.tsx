import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAppDispatch} from '../../hooks/useStore';
import {safetyTipsDismissed} from '../../store/planDetail/slice';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import Icon from '../shared/Icon';
import PromptCard from './PromptCard';

const TIP_KEYS = ['meetInPublic', 'tellFriend', 'leaveAnyTime'] as const;

export default function SafetyTips(): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  useAnnouncement(t('safetyTips.notice'));
  return (
    <PromptCard
      icon={faShieldHalved}
      title={t('safetyTips.title')}
      message={t('safetyTips.message')}>
      {TIP_KEYS.map(tipKey => (
        <View key={tipKey} style={styles.tip}>
          <View style={styles.bullet}>
            <Icon icon={faCheck} size={12} color="accentText" />
          </View>
          <AppText variant="secondary" color="text" style={styles.text}>
            {t(`safetyTips.${tipKey}`)}
          </AppText>
        </View>
      ))}
      <Button
        label={t('safetyTips.dismiss')}
        variant="outlined"
        size="small"
        onPress={() => dispatch(safetyTipsDismissed())}
      />
    </PromptCard>
  );
}

const styles = StyleSheet.create({
  tip: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  bullet: {width: 32, alignItems: 'center'},
  text: {flex: 1},
});
