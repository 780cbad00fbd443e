import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useAppDispatch} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {stateReadRequested} from '../../store/persistence/actions';
import Button from '../shared/Button';
import EmptyState from '../shared/EmptyState';
import Screen from '../shared/Screen';

export default function StorageErrorScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Screen isScrollable>
      <EmptyState
        icon={faTriangleExclamation}
        title={t('storageError.title')}
        message={t('storageError.message')}
        action={{label: t('common.retry'), onPress: () => dispatch(stateReadRequested({}))}}>
        <Button
          label={t('storageError.discard')}
          variant="dangerText"
          onPress={() => dispatch(stateReadRequested({isUnreadableDataDiscarded: true}))}
        />
      </EmptyState>
    </Screen>
  );
}
