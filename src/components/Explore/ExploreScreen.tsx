import OfflineBanner from '../AppShell/OfflineBanner';
import Divider from '../shared/Divider';
import Screen from '../shared/Screen';
import CategoryChips from './CategoryChips';
import CreatePlanButton from './CreatePlanButton';
import ExploreHeader from './ExploreHeader';

export default function ExploreScreen(): React.JSX.Element {
  return (
    <Screen surface="card" hasBottomInset={false} header={<ExploreHeader />}>
      <CategoryChips />
      <Divider />
      <OfflineBanner />
      <CreatePlanButton />
    </Screen>
  );
}
