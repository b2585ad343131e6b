import { LIMITS } from '@yacht-delivery/contract';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { createStyles, useTheme } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';

interface CodeInputProps {
  label: string;
  code: string;
  isInvalid: boolean;
  onChangeCode: (code: string) => void;
}

/** One transparent input over a box per digit, so that paste and code autofill work. */
export function CodeInput({ label, code, isInvalid, onChangeCode }: CodeInputProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: LIMITS.loginCodeLength }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              isFocused && !isInvalid && index === code.length && styles.current,
            ]}
          >
            <Text variant="title" isTabular maxFontSizeMultiplier={1.5}>
              {code[index] ?? ' '}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={code}
        // No maxLength: it would cut a pasted "123 456" before the space is removed.
        onChangeText={(text) =>
          onChangeCode(text.replace(/\D/g, '').slice(0, LIMITS.loginCodeLength))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={scheme}
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surface,
  },
  current: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    opacity: 0.02,
    color: 'transparent',
    // At a normal size, a tap on the first box would put the hidden caret between two digits.
    fontSize: 1,
  },
}));
