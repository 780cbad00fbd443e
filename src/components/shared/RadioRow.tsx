import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles, type Theme} from '../../theme';
import Icon from './Icon';
import ListRow, {type ListRowProps} from './ListRow';

interface RadioRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'isDisabled'
> {
  isSelected: boolean;
  onPress: () => void;
}

const INDICATOR_SIZE = 22;

export default function RadioRow(props: RadioRowProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  return (
    <ListRow
      {...props}
      trailing={
        <View
          style={[
            styles.indicator,
            props.isDisabled && styles.disabled,
            props.isSelected && styles.selected,
          ]}>
          {props.isSelected && <Icon icon={faCheck} size={12} color="onAccent" />}
        </View>
      }
    />
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    indicator: {
      width: INDICATOR_SIZE,
      height: INDICATOR_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: INDICATOR_SIZE / 2,
      borderWidth: 2,
      borderColor: colors.secondary,
    },
    disabled: {borderColor: colors.border},
    selected: {borderColor: colors.accent, backgroundColor: colors.accent},
  });
