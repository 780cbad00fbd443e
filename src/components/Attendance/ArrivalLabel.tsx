import type {ArrivalStatus} from '@nowish/contract';
import {StyleSheet} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import AppText from '../shared/AppText';
import {ARRIVAL_APPEARANCE} from './arrivalAppearance';

interface ArrivalLabelProps {
  status: ArrivalStatus;
}

/** A text element, so it can be nested in another. */
export default function ArrivalLabel({status}: ArrivalLabelProps): React.JSX.Element {
  const {t} = useTranslation();
  const {labelKey, color} = ARRIVAL_APPEARANCE[status];
  return (
    <AppText variant="caption" color={color} style={styles.label}>
      {t(labelKey)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {fontWeight: '600'},
});
