import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../theme/theme';
import { controlText, radius, sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SearchFieldProps extends InputProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Icon name="magnify" color="textTertiary" />
      <Input
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...props}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color="textTertiary"
          label={t('common.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

/** A button that looks like a SearchField and opens a search screen. */
export function SearchButton({ label, onPress }: { label: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.frame}>
      <Icon name="magnify" color="textTertiary" />
      <Text color="textTertiary" numberOfLines={1} style={controlText.input}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minHeight: sizes.touchTarget, padding: 0 },
}));
