import {useAppNavigation} from '../../hooks/useAppNavigation';
import OfflineBanner from '../AppShell/OfflineBanner';
import ScreenHeader from './ScreenHeader';

interface StackHeaderProps {
  title?: string;
  actions?: React.ReactNode;
}

/** The header of a pushed screen: Back, the title and the offline banner. */
export default function StackHeader({title, actions}: StackHeaderProps): React.JSX.Element {
  const navigation = useAppNavigation();
  return (
    <>
      <ScreenHeader title={title} actions={actions} onBack={() => navigation.goBack()} />
      <OfflineBanner />
    </>
  );
}
