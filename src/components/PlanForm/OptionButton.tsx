import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {StyleSheet, View} from 'react-native';
import {SIZES, SPACING, useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';
import FieldError from '../shared/FieldError';
import Icon, {type IconDefinition} from '../shared/Icon';
import Touchable from '../shared/Touchable';

interface OptionButtonProps {
  label: string;
  value: string;
  /** Presents `value` as an action. */
  actionIcon?: IconDefinition;
  error?: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** One cell of the row of options that open a sheet. */
export default function OptionButton({
  label,
  value,
  actionIcon,
  error,
  isDisabled,
  onPress,
}: OptionButtonProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);

  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.cell}>
      <AppText variant="sectionLabel">{label}</AppText>
      <View style={styles.value}>
        {actionIcon && <Icon icon={actionIcon} size={14} color="accentText" />}
        <AppText variant="row" color={actionIcon ? 'accentText' : 'text'}>
          {value}
        </AppText>
        {!actionIcon && <Icon icon={faChevronDown} size={11} color="secondary" />}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </Touchable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    cell: {
      flexGrow: 1,
      maxWidth: '100%',
      justifyContent: 'flex-start',
      gap: SPACING.xs,
      paddingLeft: SPACING.gutter,
      paddingRight: SPACING.xs,
      paddingVertical: 14,
      borderTopWidth: SIZES.hairline,
      borderLeftWidth: SIZES.hairline,
      borderColor: colors.border,
    },
    value: {flexDirection: 'row', alignItems: 'center', gap: 6},
  });
