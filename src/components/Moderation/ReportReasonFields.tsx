import {LIMITS} from '@nowish/contract';
import {useWatch, type UseFormReturn} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import {SPACING} from '../../theme';
import Chip from '../shared/Chip';
import FormTextField from '../shared/FormTextField';

interface ReportReasonFieldsProps {
  form: UseFormReturn<{reason: string}>;
}

const PRESET_NAMES = ['harassment', 'spam', 'inappropriate', 'unsafe', 'fake'] as const;

export default function ReportReasonFields({form}: ReportReasonFieldsProps): React.JSX.Element {
  const {t} = useTranslation();
  const reason = useWatch({control: form.control, name: 'reason'});
  const presets: string[] = PRESET_NAMES.map(name => t(`report.presets.${name}`));
  // A preset replaces the text, so presets are offered only while nothing typed could be lost.
  const hasTypedText = reason !== '' && !presets.includes(reason);
  return (
    <>
      {!hasTypedText && (
        <View style={styles.presets}>
          {presets.map(preset => (
            <Chip
              key={preset}
              label={preset}
              isSelected={preset === reason}
              onPress={() => form.setValue('reason', preset, {shouldValidate: true})}
            />
          ))}
        </View>
      )}
      <FormTextField
        control={form.control}
        name="reason"
        label={t('report.reasonLabel')}
        placeholder={t('report.reasonPlaceholder')}
        hint={t('report.emergencyHint')}
        counterMax={LIMITS.reportReason.max}
        multiline
        minLineCount={3}
      />
    </>
  );
}

const styles = StyleSheet.create({
  presets: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
