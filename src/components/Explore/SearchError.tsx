import {StyleSheet, View} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {pageRequested, searchRequested} from '../../store/explore/slice';
import {RADII, SPACING, useThemedStyles, type Theme} from '../../theme';
import ErrorNotice from '../shared/ErrorNotice';

/** Empty while offline, when the banner explains the failure. */
export default function SearchError(): React.JSX.Element | null {
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const searchFailure = useAppSelector(state => state.explore.searchFailure);
  const pageFailure = useAppSelector(state => state.explore.pageFailure);
  const failure = searchFailure ?? pageFailure;
  if (!failure || isOffline) return null;
  return (
    <View style={styles.surface}>
      <ErrorNotice
        message={failure.message}
        onRetry={() => dispatch(searchFailure ? searchRequested() : pageRequested())}
      />
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    surface: {
      marginHorizontal: SPACING.md,
      marginVertical: SPACING.xs,
      borderRadius: RADII.field,
      backgroundColor: colors.card,
    },
  });
