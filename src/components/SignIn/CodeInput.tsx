import {LIMITS} from '@nowish/contract';
import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import {RADII, SIZES, SPACING, useTheme, useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';
import {extractCode} from './extractCode';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

export default function CodeInput({code, isInvalid, onChange}: CodeInputProps): React.JSX.Element {
  const {t} = useTranslation();
  const {colorScheme} = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({length: LIMITS.signInCode.length}, (_, index) => {
          const isActive = isFocused && index === code.length;
          return (
            <View
              key={index}
              style={[styles.cell, isInvalid && styles.invalidCell, isActive && styles.activeCell]}>
              {isActive ? (
                <View style={styles.caret} />
              ) : (
                <AppText variant="heading">{code[index]}</AppText>
              )}
            </View>
          );
        })}
      </View>
      {/* One input covers the cells, so that paste, autofill and screen readers see a single field. */}
      <TextInput
        aria-label={t('auth.codeLabel')}
        value={code}
        autoFocus
        // With `caretHidden`, Android offers no Paste.
        cursorColor="transparent"
        selectionColor="transparent"
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={colorScheme}
        onChangeText={text => onChange(extractCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    cells: {flexDirection: 'row', gap: SPACING.sm},
    cell: {
      flex: 1,
      height: 60,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.field,
      borderWidth: SIZES.hairline,
      borderColor: colors.border,
      backgroundColor: colors.input,
    },
    activeCell: {borderColor: colors.accentText},
    invalidCell: {borderColor: colors.error},
    caret: {width: 2, height: 22, backgroundColor: colors.accentText},
    // iOS excludes a view with an opacity of 0.01 or less from hit testing.
    input: {opacity: 0.02, color: 'transparent'},
  });
