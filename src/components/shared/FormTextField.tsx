import {isValidationMessageKey} from '@nowish/contract';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from '../../hooks/useTranslation';
import TextField, {type TextFieldProps} from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'ref'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** Binds a `TextField` to react-hook-form and translates the message of a contract schema. */
export default function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values>): React.JSX.Element {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const message = fieldState.error?.message;
  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      value={field.value}
      error={message && t(isValidationMessageKey(message) ? message : 'validation.invalid')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
