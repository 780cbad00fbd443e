import {StyleSheet} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectSearchStatus} from '../../store/explore/resultSelectors';
import {SPACING} from '../../theme';
import PlanCardPlaceholder from '../PlanCard/PlanCardPlaceholder';
import AppText from '../shared/AppText';

export default function FeedFooter(): React.JSX.Element | null {
  const {t} = useTranslation();
  const status = useAppSelector(selectSearchStatus);

  if (status === 'offline')
    return (
      <AppText variant="secondary" isCentered style={styles.footer}>
        {t('explore.offlineHint')}
      </AppText>
    );
  return status === 'loading' ? <PlanCardPlaceholder style={styles.footer} /> : null;
}

const styles = StyleSheet.create({footer: {marginHorizontal: SPACING.md}});
