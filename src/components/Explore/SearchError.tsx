import {StyleSheet, View} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectSearchStatus} from '../../store/explore/resultSelectors';
import {searchRequested} from '../../store/explore/slice';
import {RADII, SPACING, useThemedStyles, type Theme} from '../../theme';
import ErrorNotice from '../shared/ErrorNotice';

/** Empty while offline, when the banner explains the failure. */
export default function SearchError(): React.JSX.Element | null {
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();
  const failure = useAppSelector(state =>
    selectSearchStatus(state) === 'failed' ? state.explore.searchFailure : null,
  );
  if (!failure) return null;
  return (
    <View style={styles.surface}>
      <ErrorNotice message={failure.message} onRetry={() => dispatch(searchRequested())} />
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
