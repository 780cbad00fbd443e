import {faCalendarXmark} from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import {faComment} from '@fortawesome/free-solid-svg-icons/faComment';
import {faEraser} from '@fortawesome/free-solid-svg-icons/faEraser';
import {faKeyboard} from '@fortawesome/free-solid-svg-icons/faKeyboard';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {faUserMinus} from '@fortawesome/free-solid-svg-icons/faUserMinus';
import {DEFAULT_LANGUAGE} from '@nowish/contract';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SheetVisibility} from '../../hooks/useSheet';
import {useSheetCommand} from '../../hooks/useSheetCommand';
import {useAppDispatch} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {api} from '../../store/requests/api';
import {noticeShown} from '../../store/notices/slice';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import ConfirmSheet from '../shared/ConfirmSheet';
import IconLine from '../shared/IconLine';
import TextField from '../shared/TextField';

export default function DeleteAccountSheet(visibility: SheetVisibility): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const deletion = useSheetCommand(api.deleteAccount, {isVisible: visibility.isVisible});
  const [confirmation, setConfirmation] = useState('');
  const confirmationWord = t('deleteAccount.confirmationWord');
  const acceptedWords = [
    confirmationWord,
    t('deleteAccount.confirmationWord', {lng: DEFAULT_LANGUAGE}),
  ];
  const label = t('deleteAccount.confirmationLabel', {word: confirmationWord});
  return (
    <ConfirmSheet
      {...visibility}
      icon={faTrash}
      title={t('deleteAccount.title')}
      subtitle={t('deleteAccount.subtitle')}
      confirmLabel={t('deleteAccount.action')}
      cancelLabel={t('deleteAccount.cancel')}
      isDestructive
      isBusy={deletion.isPending}
      isConfirmDisabled={!acceptedWords.includes(confirmation.trim().toUpperCase())}
      failure={deletion.failure}
      onConfirm={() =>
        deletion.run(undefined, {
          onSuccess: () => dispatch(noticeShown({message: t('deleteAccount.done')})),
        })
      }
      onDismissed={() => setConfirmation('')}>
      <IconLine icon={faCalendarXmark} text={t('deleteAccount.effectHosted')} />
      <IconLine icon={faUserMinus} text={t('deleteAccount.effectJoined')} />
      <IconLine icon={faComment} text={t('deleteAccount.effectMessages')} />
      <IconLine icon={faEraser} text={t('deleteAccount.effectErasure')} />
      <View style={styles.confirmation}>
        <AppText aria-hidden variant="chip">
          {label}
        </AppText>
        <TextField
          label={label}
          isLabelHidden
          icon={faKeyboard}
          value={confirmation}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onChangeText={setConfirmation}
        />
      </View>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({confirmation: {gap: 6, paddingTop: SPACING.sm}});
