import {getTextLength} from '@nowish/contract';
import {useContext, useRef, useState} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {RADII, SHADOWS, SIZES, SPACING, useThemedStyles, type Theme} from '../../theme';
import AppText from './AppText';
import AppTextInput, {type AppTextInputProps} from './AppTextInput';
import FieldError from './FieldError';
import {FocusedFieldContext} from './FormScrollView';
import Icon, {type IconDefinition} from './Icon';

export interface TextFieldProps extends AppTextInputProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  icon?: IconDefinition;
  hint?: string;
  error?: string | null;
  /** Shows a grapheme counter. Longer input is kept, so that no text is truncated. */
  counterMax?: number;
  trailing?: React.ReactNode;
  /** Uses the card colour and a shadow, for a field on a map. */
  isOverlay?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  counterMax,
  trailing,
  isOverlay = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const containerRef = useRef<View>(null);
  const focusedFieldRef = useContext(FocusedFieldContext);
  const hasCounter = counterMax !== undefined;
  const textLength = hasCounter
    ? getTextLength(inputProps.value, {isMultiline: inputProps.multiline})
    : 0;
  return (
    <View ref={containerRef} style={[styles.container, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="sectionLabel">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          isOverlay && styles.overlayFrame,
          isFocused && styles.focusedFrame,
          !!error && styles.invalidFrame,
        ]}>
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} size={15} color="secondary" />
          </View>
        )}
        <AppTextInput
          aria-label={label}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            focusedFieldRef.current = containerRef.current;
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            if (focusedFieldRef.current === containerRef.current) focusedFieldRef.current = null;
            onBlur?.(event);
          }}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {(!!error || !!hint || hasCounter) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? <FieldError message={error} /> : <AppText variant="caption">{hint}</AppText>}
          </View>
          {hasCounter && (
            <AppText
              variant="caption"
              color={
                textLength > counterMax ? 'error' : 'secondary'
              }>{`${textLength}/${counterMax}`}</AppText>
          )}
        </View>
      )}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    container: {gap: 6},
    frame: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: 10,
      paddingHorizontal: 14,
      paddingVertical: 1,
      borderRadius: RADII.field,
      borderWidth: SIZES.hairline,
      borderColor: colors.border,
      backgroundColor: colors.input,
    },
    overlayFrame: {backgroundColor: colors.card, boxShadow: SHADOWS.overlay},
    focusedFrame: {borderColor: colors.accentText},
    invalidFrame: {borderColor: colors.error},
    icon: {height: SIZES.touchTarget, justifyContent: 'center'},
    trailing: {marginRight: -SPACING.md},
    footer: {flexDirection: 'row', gap: SPACING.md},
    message: {flex: 1},
  });
