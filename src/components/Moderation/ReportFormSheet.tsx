import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import {zodResolver} from '@hookform/resolvers/zod';
import {reportCreationSchema} from '@nowish/contract';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFormDraft} from '../../hooks/useFormDraft';
import {useSheet, type SheetVisibility} from '../../hooks/useSheet';
import {useSheetCommand} from '../../hooks/useSheetCommand';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser} from '../../hooks/useUsers';
import type {ReportTarget} from '../../store/report/slice';
import {api} from '../../store/requests/api';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import FailureNotice from '../shared/FailureNotice';
import Sheet, {type SheetProps} from '../shared/Sheet';
import BlockSheet from './BlockSheet';
import ReportReasonFields from './ReportReasonFields';

interface ReportFormSheetProps extends SheetVisibility, ReportTarget {}

type StepProps = Omit<SheetProps, keyof SheetVisibility>;

const resolver = zodResolver(reportCreationSchema.pick({reason: true}));

export default function ReportFormSheet({
  targetType,
  targetId,
  user,
  invitationToken,
  ...visibility
}: ReportFormSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const {blockedIds} = useCurrentUser();
  const targetKey = targetId ?? invitationToken ?? '';
  const report = useSheetCommand(api.createReport, {
    scope: targetKey,
    isVisible: visibility.isVisible,
  });
  const form = useForm({resolver, defaultValues: {reason: ''}});
  const [step, setStep] = useState<'editing' | 'sent' | 'blockRequested'>('editing');
  const blockSheet = useSheet();
  const canBlock = user !== null && !blockedIds.includes(user.id);
  useAnnouncement(step === 'sent' ? t('report.sentTitle') : undefined);

  // Closing the sheet keeps the typed reason; only another target discards it.
  useFormDraft(form, `report:${targetKey}`);

  function handleSent(): void {
    setStep('sent');
    form.reset();
  }

  function submitReport(): void {
    void form.handleSubmit(({reason}) =>
      report.run({targetType, targetId, invitationToken, reason}, {onSuccess: handleSent}),
    )();
  }

  function requestBlock(): void {
    setStep('blockRequested');
    visibility.onClose();
  }

  function closeUnlessPending(): void {
    if (!report.isPending) visibility.onClose();
  }

  function handleDismissed(): void {
    if (step === 'blockRequested') blockSheet.open();
    setStep('editing');
  }

  const editingStep: StepProps = {
    icon: faFlag,
    tone: 'danger',
    title: t(`report.title.${targetType}`),
    subtitle: t('report.subtitle'),
    children: <ReportReasonFields form={form} />,
    footer: (
      <>
        <FailureNotice failure={report.failure} onRetry={submitReport} />
        <Button label={t('report.submit')} isBusy={report.isPending} onPress={submitReport} />
      </>
    ),
  };
  const sentStep: StepProps = {
    icon: faCheck,
    title: t('report.sentTitle'),
    subtitle: t('report.sentSubtitle'),
    children: canBlock && <AppText>{t('report.blockOffer', {name: user.displayName})}</AppText>,
    footer: (
      <>
        {canBlock && (
          <Button
            label={t('block.actionWithName', {name: user.displayName})}
            icon={faBan}
            variant="dangerOutlined"
            onPress={requestBlock}
          />
        )}
        <Button label={t('common.done')} onPress={visibility.onClose} />
      </>
    ),
  };

  return (
    <>
      <Sheet
        {...(step === 'editing' ? editingStep : sentStep)}
        isVisible={visibility.isVisible}
        onClose={closeUnlessPending}
        onDismissed={handleDismissed}
      />
      {user && <BlockSheet {...blockSheet.props} user={user} />}
    </>
  );
}
