import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Input } from '../../components/Input';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/theme';
import { radius } from '../../theme/tokens';

export const CODE_LENGTH = 6;

const MAX_DIGIT_SCALE = 1.5;

/** Keeps only digits. Typing or pasting after a complete code starts a new one. */
function parseCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isReplacement = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return digits.slice(isReplacement ? previousCode.length : 0).slice(0, CODE_LENGTH);
}

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
}

/** Six boxes under one invisible input, which gives them autofill, paste and a single label. */
export function CodeInput({ value, onChange, isInvalid }: CodeInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <Row aria-hidden gap="sm">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === value.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="display" maxFontSizeMultiplier={MAX_DIGIT_SCALE}>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      {/* There is no maxLength, because it would truncate a pasted code that contains spaces. */}
      <Input
        aria-label={t('auth.code.label')}
        value={value}
        onChangeText={(text) => onChange(parseCode(text, value))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
