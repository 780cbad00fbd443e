import {StyleSheet, TextInput, useWindowDimensions, View, type TextInputProps} from 'react-native';
import {SIZES, TYPOGRAPHY, useTheme} from '../../theme';
import AppText from './AppText';

export interface AppTextInputProps extends Omit<TextInputProps, 'style'> {
  value: string;
  /** A `multiline` input grows from `minLineCount` to `MAX_LINE_COUNT` lines, then scrolls. */
  minLineCount?: number;
  ref?: React.Ref<TextInput>;
}

const MAX_LINE_COUNT = 5;
const VERTICAL_PADDING = (SIZES.touchTarget - TYPOGRAPHY.body.lineHeight) / 2;

/** A borderless themed input that fills the remaining width of a row. */
export default function AppTextInput({
  minLineCount = 1,
  ...inputProps
}: AppTextInputProps): React.JSX.Element {
  const {colors, colorScheme} = useTheme();
  const {fontScale} = useWindowDimensions();
  const getHeight = (lineCount: number): number =>
    lineCount * TYPOGRAPHY.body.lineHeight * fontScale + 2 * VERTICAL_PADDING;
  return (
    <View style={styles.container}>
      {inputProps.multiline && (
        // An invisible copy of the value sizes the container in the same layout pass as the edit.
        <AppText
          aria-hidden
          style={[
            styles.sizer,
            {minHeight: getHeight(minLineCount), maxHeight: getHeight(MAX_LINE_COUNT)},
          ]}>
          {`${inputProps.value || (inputProps.placeholder ?? '')}.`}
        </AppText>
      )}
      <TextInput
        placeholderTextColor={colors.placeholder}
        selectionColor={colors.accent}
        keyboardAppearance={colorScheme}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && [StyleSheet.absoluteFill, styles.multilineInput],
          {color: colors.text},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  sizer: {paddingVertical: VERTICAL_PADDING, opacity: 0, overflow: 'hidden'},
  input: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: 'top',
  },
});
