import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {selectSearchArea} from '../../store/explore/selectors';
import CreatePlanButton from './CreatePlanButton';
import FeedList from './FeedList';
import FilterBar from './FilterBar';
import MissingSearchArea from './MissingSearchArea';
import SearchError from './SearchError';
import {useFocusedSelector} from './useFocusedSelector';

export default function FeedTab(): React.JSX.Element {
  const hasSearchArea = useAppSelector(state => selectSearchArea(state) !== null);
  // Choosing a city resets the viewport. A new list starts at the top, also if it was covered then.
  const resetCount = useFocusedSelector(state => state.explore.viewportResetCount);

  if (!hasSearchArea) return <MissingSearchArea />;
  return (
    <View style={styles.tab}>
      <FilterBar />
      <SearchError />
      <FeedList key={resetCount} />
      <CreatePlanButton />
    </View>
  );
}

const styles = StyleSheet.create({tab: {flex: 1}});
