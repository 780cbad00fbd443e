import {faCircleXmark} from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {useTranslation} from '../../hooks/useTranslation';
import IconButton from './IconButton';
import TextField, {type TextFieldProps} from './TextField';

interface SearchFieldProps extends TextFieldProps {
  onChangeText: (text: string) => void;
}

export default function SearchField(props: SearchFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <TextField
      role="searchbox"
      isLabelHidden
      icon={faMagnifyingGlass}
      placeholder={props.label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon={faCircleXmark}
            color="secondary"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
