import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {getFieldErrors, placeNameSchema} from '@nowish/contract';
import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import {SPACING} from '../../theme';
import Button from '../shared/Button';
import Divider from '../shared/Divider';
import SwitchRow from '../shared/SwitchRow';
import TextField from '../shared/TextField';

interface PlacePanelProps {
  name: string;
  isApproximate: boolean;
  isPlacementRequired: boolean;
  isMeetingPoint: boolean;
  isCompact: boolean;
  isSaving: boolean;
  isConfirmDisabled: boolean;
  onRename: (name: string) => void;
  onApproximateChange: (isApproximate: boolean) => void;
  onConfirm: () => void;
}

export default function PlacePanel({
  name,
  isApproximate,
  isPlacementRequired,
  isMeetingPoint,
  isCompact,
  isSaving,
  isConfirmDisabled,
  onRename,
  onApproximateChange,
  onConfirm,
}: PlacePanelProps): React.JSX.Element {
  const {t} = useTranslation();
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const [nameError] = Object.values(
    getFieldErrors(placeNameSchema.safeParse(name).error?.issues ?? [], t),
  );
  const precisionHintKey = isApproximate ? 'placePicker.approximateHint' : 'placePicker.exactHint';
  return (
    <View style={styles.panel}>
      <Divider />
      <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
        <TextField
          label={t('placePicker.name')}
          isLabelHidden={isCompact}
          icon={faPen}
          hint={t(isPlacementRequired ? 'placePicker.pinRequiredHint' : precisionHintKey)}
          error={isErrorVisible ? nameError : undefined}
          enterKeyHint="done"
          selectTextOnFocus
          value={name}
          onChangeText={onRename}
          style={styles.control}
        />
        {!isMeetingPoint && (
          <>
            <Divider />
            <SwitchRow
              icon={faShieldHalved}
              title={t('placePicker.approximateTitle')}
              subtitle={isCompact ? undefined : t('placePicker.approximateDescription')}
              isOn={isApproximate}
              onChange={onApproximateChange}
            />
          </>
        )}
      </ScrollView>
      <Divider />
      <Button
        label={t(isMeetingPoint ? 'placePicker.confirmMeetingPoint' : 'placePicker.confirm')}
        isBusy={isSaving}
        isDisabled={isConfirmDisabled}
        onPress={() => (nameError ? setIsErrorVisible(true) : onConfirm())}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flexShrink: 1},
  control: {marginHorizontal: SPACING.gutter, marginVertical: SPACING.md},
});
