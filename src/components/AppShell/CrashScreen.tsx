import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from '../../hooks/useTranslation';
import EmptyState from '../shared/EmptyState';
import Screen from '../shared/Screen';

export default function CrashScreen({resetErrorBoundary}: FallbackProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Screen isScrollable>
      <EmptyState
        icon={faTriangleExclamation}
        title={t('crash.title')}
        message={t('crash.message')}
        action={{label: t('crash.restart'), onPress: resetErrorBoundary}}
      />
    </Screen>
  );
}
