import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useSheetCommand} from '../../hooks/useSheetCommand';
import {useTranslation} from '../../hooks/useTranslation';
import type {Request} from '../../store/requests/createRequest';
import {SIZES, SPACING, useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import FailureNotice from '../shared/FailureNotice';

interface LinkResetProps<Args> {
  request: Request<Args, void>;
  args: Args;
  onReset: () => void;
}

/** Confirms in place, because it is already inside a sheet. */
export default function LinkReset<Args>({
  request,
  args,
  onReset,
}: LinkResetProps<Args>): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const [step, setStep] = useState<'offer' | 'confirmation' | 'result'>('offer');
  const isConfirming = step === 'confirmation';
  const reset = useSheetCommand(request, {isVisible: isConfirming});
  const message = t(`invite.resetStep.${step}`);
  useAnnouncement(step === 'offer' ? null : message);

  function resetLink(): void {
    reset.run(args, {
      onSuccess() {
        setStep('result');
        onReset();
      },
    });
  }

  function keepLink(): void {
    setStep('offer');
    // A reset whose response was lost has revoked the link on screen.
    if (reset.failure) onReset();
  }

  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <AppText
          variant="secondary"
          color={isConfirming ? 'text' : 'secondary'}
          style={styles.message}>
          {message}
        </AppText>
        {isConfirming ? (
          <View style={styles.row}>
            <Button label={t('invite.keep')} variant="outlined" size="small" onPress={keepLink} />
            <Button
              label={t('invite.reset')}
              variant="danger"
              size="small"
              isBusy={reset.isPending}
              onPress={resetLink}
            />
          </View>
        ) : (
          <Button
            label={t('invite.reset')}
            icon={faRotateRight}
            variant="dangerText"
            size="small"
            onPress={() => setStep('confirmation')}
          />
        )}
      </View>
      {isConfirming && <FailureNotice failure={reset.failure} onRetry={resetLink} />}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    section: {
      marginTop: SPACING.xs,
      marginHorizontal: -SPACING.gutter,
      paddingHorizontal: SPACING.gutter,
      borderTopWidth: SIZES.hairline,
      borderTopColor: colors.border,
    },
    row: {
      maxWidth: '100%',
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      columnGap: SPACING.sm,
    },
    message: {flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.sm},
  });
