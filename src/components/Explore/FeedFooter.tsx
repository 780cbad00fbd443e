import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectNextCursor, selectSearchStatus} from '../../store/explore/resultSelectors';
import {pageRequested} from '../../store/explore/slice';
import {SPACING} from '../../theme';
import PlanCardPlaceholder from '../PlanCard/PlanCardPlaceholder';
import AppText from '../shared/AppText';
import ErrorNotice from '../shared/ErrorNotice';

export default function FeedFooter(): React.JSX.Element | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSearchStatus);
  const hasNextPage = useAppSelector(selectNextCursor) !== undefined;
  const pageFailure = useAppSelector(state => state.explore.pageFailure);

  if (status === 'offline')
    return (
      <AppText variant="secondary" isCentered style={styles.footer}>
        {t('explore.offlineHint')}
      </AppText>
    );
  if (pageFailure)
    return (
      <ErrorNotice
        message={pageFailure.message}
        onRetry={() => dispatch(pageRequested())}
        style={styles.footer}
      />
    );
  return hasNextPage || status === 'loading' ? <PlanCardPlaceholder style={styles.footer} /> : null;
}

const styles = StyleSheet.create({footer: {marginHorizontal: SPACING.md}});
