import {usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useRef} from 'react';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useSheet} from '../../hooks/useSheet';
import {useTranslation} from '../../hooks/useTranslation';
import ConfirmSheet from './ConfirmSheet';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
}

/** Asks before Back, the back gesture or Android's back button closes a screen with unsaved changes. */
export default function DiscardGuard({hasUnsavedChanges}: DiscardGuardProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const sheet = useSheet<NavigationAction>();
  const isConfirmed = useRef(false);
  usePreventRemove(hasUnsavedChanges, ({data}) => sheet.open(data.action));
  return (
    <ConfirmSheet
      {...sheet.props}
      title={t('discard.title')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={() => {
        isConfirmed.current = true;
        sheet.props.onClose();
      }}
      onDismissed={() => {
        if (isConfirmed.current && sheet.target) navigation.dispatch(sheet.target);
      }}
    />
  );
}
