import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {CATEGORIES, LIMITS, type Category} from '@nowish/contract';
import {memo} from 'react';
import {View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import Chip from '../shared/Chip';
import TextField from '../shared/TextField';
import ChipScroller from './ChipScroller';

interface PitchFieldProps {
  value: string;
  /** Null for a prefilled form, which has neither suggestions nor initial focus. */
  suggestionCategory: Category | null;
  isEditable: boolean;
  error: string | undefined;
  onChange: (pitch: string) => void;
}

const SUGGESTION_KEYS = ['first', 'second', 'third'] as const;

export default memo(function PitchField({
  value,
  suggestionCategory,
  isEditable,
  error,
  onChange,
}: PitchFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  const suggestions = suggestionCategory ? getSuggestions(suggestionCategory) : [];

  function getSuggestions(category: Category): string[] {
    return SUGGESTION_KEYS.map(key => t(`pitchSuggestions.${category}.${key}`));
  }

  /** Replaces another suggestion, but never text that the host typed. */
  function insertSuggestion(suggestion: string): void {
    const typedText = CATEGORIES.flatMap(getSuggestions).includes(value) ? '' : value.trim();
    onChange(`${typedText} ${suggestion}`.trim());
  }

  return (
    <View>
      <TextField
        label={t('planForm.pitch')}
        isLabelHidden
        icon={faPen}
        placeholder={t('planForm.pitchPlaceholder')}
        hint={suggestionCategory ? t('planForm.pitchHint') : undefined}
        error={error}
        counterMax={LIMITS.pitch.max}
        multiline
        autoFocus={suggestionCategory !== null}
        readOnly={!isEditable}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        value={value}
        onChangeText={text => onChange(text.replace(/\r?\n/g, ' '))}
      />
      <ChipScroller>
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion}
            label={suggestion}
            variant="tinted"
            isCompact
            onPress={() => insertSuggestion(suggestion)}
          />
        ))}
      </ChipScroller>
    </View>
  );
});
