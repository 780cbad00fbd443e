import {StyleSheet} from 'react-native';
import type {Query} from '../../hooks/useQuery';
import {SPACING} from '../../theme';
import ErrorNotice from './ErrorNotice';
import PlaceholderRows from './PlaceholderRows';

interface QueryStatusProps {
  query: Query<unknown>;
  rowCount?: number;
}

/** Renders placeholders while `query` loads, its failure with Retry, or nothing. */
export default function QueryStatus({query, rowCount}: QueryStatusProps): React.JSX.Element | null {
  if (query.failure)
    return (
      <ErrorNotice message={query.failure.message} onRetry={query.refetch} style={styles.notice} />
    );
  return query.isLoading ? <PlaceholderRows rowCount={rowCount} /> : null;
}

const styles = StyleSheet.create({notice: {margin: SPACING.gutter}});
