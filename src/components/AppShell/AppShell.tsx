import {ErrorBoundary} from 'react-error-boundary';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import RootNavigator from '../../navigation/RootNavigator';
import {usePlatform} from '../../platform/PlatformContext';
import {savedRoutesDiscarded} from '../../store/navigation/slice';
import {selectPreferences} from '../../store/preferences/selectors';
import ThemeProvider from '../../theme/ThemeProvider';
import CelebrationHost from '../Celebration/CelebrationHost';
import DoubleTapGuard from '../shared/DoubleTapGuard';
import CrashScreen from './CrashScreen';
import FormatterProvider from './FormatterProvider';
import NoticeHost from './NoticeHost';

export default function AppShell(): React.JSX.Element {
  const dispatch = useAppDispatch();
  const {crashReporter} = usePlatform();
  const {theme} = useAppSelector(selectPreferences);

  function handleRenderError(error: unknown): void {
    crashReporter.reportError(error);
    // Restoring the screen that failed would repeat the error.
    dispatch(savedRoutesDiscarded());
  }

  return (
    <ThemeProvider preference={theme}>
      <ErrorBoundary FallbackComponent={CrashScreen} onError={handleRenderError}>
        <FormatterProvider>
          <DoubleTapGuard>
            <RootNavigator />
            <CelebrationHost />
            <NoticeHost />
          </DoubleTapGuard>
        </FormatterProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}
