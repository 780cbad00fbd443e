import {useTranslation} from '../../hooks/useTranslation';
import type {RequestFailure} from '../../types/RequestFailure';
import AppText from './AppText';
import Button from './Button';
import FailureNotice from './FailureNotice';
import Sheet, {type SheetProps} from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer' | 'tone' | 'isPadded'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Does not close the sheet, so that it can show `isBusy` and `failure`. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  failure?: RequestFailure;
}

export default function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isBusy,
  isConfirmDisabled,
  failure,
  children,
  ...sheetProps
}: ConfirmSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      tone={isDestructive ? 'danger' : 'accent'}
      footer={
        <>
          <FailureNotice failure={failure} onRetry={isConfirmDisabled ? undefined : onConfirm} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'filled'}
            isBusy={isBusy}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="outlined"
            onPress={sheetProps.onClose}
          />
        </>
      }>
      {message !== undefined && <AppText>{message}</AppText>}
      {children}
    </Sheet>
  );
}
