import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  description: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

export function EmptyState({ icon, iconColor, title, description, action }: EmptyStateProps) {
  return (
    <EmptyStateFrame>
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
    </EmptyStateFrame>
  );
}

/** Takes its parent's free height, and positions `children` a third of the way down it. */
export function EmptyStateFrame({ children }: { children: ReactNode }) {
  return (
    <View style={styles.container}>
      <View style={styles.spaceAbove} />
      <Column align="center" gap="md" padding="xxl">
        {children}
      </Column>
      <View style={styles.spaceBelow} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  spaceAbove: { flexGrow: 1 },
  spaceBelow: { flexGrow: 2 },
  text: { width: '100%', maxWidth: 320 },
});
