import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {joinNoteSchema, LIMITS, type ValidationMessageKey} from '@nowish/contract';
import {useTranslation} from '../../hooks/useTranslation';
import TextField from '../shared/TextField';
import GuestRow from './GuestRow';

export interface JoinInput {
  note: string;
  guestCount: number;
}

interface JoinFieldsProps {
  value: JoinInput;
  hasNote: boolean;
  maxGuestCount: number;
  onChange: (value: JoinInput) => void;
}

export const EMPTY_JOIN_INPUT: JoinInput = {note: '', guestCount: 0};

export default function JoinFields({
  value,
  hasNote,
  maxGuestCount,
  onChange,
}: JoinFieldsProps): React.JSX.Element {
  const {t} = useTranslation();
  const noteIssue = joinNoteSchema.safeParse(value.note).error?.issues[0];
  return (
    <>
      {hasNote && (
        <TextField
          label={t('joinRequest.note')}
          icon={faPen}
          placeholder={t('joinRequest.notePlaceholder')}
          hint={t('joinRequest.noteHint')}
          error={noteIssue && t(noteIssue.message as ValidationMessageKey)}
          counterMax={LIMITS.joinNote.max}
          multiline
          minLineCount={2}
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          value={value.note}
          onChangeText={note => onChange({...value, note})}
        />
      )}
      {(maxGuestCount > 0 || value.guestCount > 0) && (
        <GuestRow
          value={value.guestCount}
          maxValue={maxGuestCount}
          onChange={guestCount => onChange({...value, guestCount})}
        />
      )}
    </>
  );
}
