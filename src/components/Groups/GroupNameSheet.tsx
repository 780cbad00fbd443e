import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import {zodResolver} from '@hookform/resolvers/zod';
import {groupCreationSchema, LIMITS} from '@nowish/contract';
import {useForm} from 'react-hook-form';
import type {Command} from '../../hooks/useCommand';
import {useFormDraft} from '../../hooks/useFormDraft';
import {useTranslation} from '../../hooks/useTranslation';
import Button from '../shared/Button';
import FailureNotice from '../shared/FailureNotice';
import FormTextField from '../shared/FormTextField';
import Sheet, {type SheetProps} from '../shared/Sheet';

interface GroupNameSheetProps extends Pick<
  SheetProps,
  'isVisible' | 'onClose' | 'onDismissed' | 'title'
> {
  draftKey: string;
  initialName?: string;
  hint?: string;
  submitLabel: string;
  command: Pick<Command<unknown, unknown>, 'isPending' | 'failure'>;
  onSubmit: (name: string) => void;
}

const resolver = zodResolver(groupCreationSchema.pick({name: true}));

export default function GroupNameSheet({
  draftKey,
  initialName = '',
  hint,
  submitLabel,
  command,
  onSubmit,
  ...sheetProps
}: GroupNameSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const form = useForm({resolver, values: {name: initialName}});
  useFormDraft(form, draftKey);
  const submitName = (): void => void form.handleSubmit(({name}) => onSubmit(name))();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <FailureNotice failure={command.failure} onRetry={submitName} />
          <Button label={submitLabel} isBusy={command.isPending} onPress={submitName} />
        </>
      }>
      <FormTextField
        control={form.control}
        name="name"
        icon={faUserGroup}
        label={t('groups.nameLabel')}
        placeholder={t('groups.namePlaceholder')}
        hint={hint}
        counterMax={LIMITS.groupName.max}
        autoCapitalize="sentences"
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
