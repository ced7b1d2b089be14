import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  description: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

export function EmptyState({ icon, iconColor, title, description, action }: EmptyStateProps) {
  return (
    <Column align="center" gap="md" padding="xxl">
      <IconDisc icon={icon} color={iconColor} size={64} />
      <Column gap="xs" style={styles.text}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {description}
        </Text>
      </Column>
      {action && <Button size="pill" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({ text: { width: '100%', maxWidth: 340 } });
