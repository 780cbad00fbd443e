import {faMapLocationDot} from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';
import {selectIsResultEmpty, selectSearchStatus} from '../../store/explore/resultSelectors';
import {SPACING} from '../../theme';
import PlanCardPlaceholder from '../PlanCard/PlanCardPlaceholder';
import EmptyState from '../shared/EmptyState';
import WiderRadiusOffer from './WiderRadiusOffer';

export default function EmptyFeed(): React.JSX.Element | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const status = useAppSelector(selectSearchStatus);
  const isResultEmpty = useAppSelector(selectIsResultEmpty);

  if (status === 'failed') return null;
  if (status === 'offline')
    return (
      <EmptyState
        icon={faMapLocationDot}
        tone="muted"
        title={t('explore.offlineTitle')}
        message={t('explore.offlineMessage')}
      />
    );
  if (!isResultEmpty)
    return (
      <View style={styles.placeholders}>
        <PlanCardPlaceholder />
        <PlanCardPlaceholder />
        <PlanCardPlaceholder />
      </View>
    );
  return (
    <EmptyState
      icon={faMapLocationDot}
      title={t('explore.emptyTitle')}
      message={t('explore.emptyMessage')}
      action={{
        label: t('explore.postPlan'),
        icon: faPlus,
        onPress: () => navigation.navigate('PlanForm'),
      }}>
      <WiderRadiusOffer />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  placeholders: {gap: SPACING.md, paddingHorizontal: SPACING.md, paddingTop: SPACING.xs},
});
