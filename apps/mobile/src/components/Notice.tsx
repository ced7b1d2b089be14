import type { ReactNode } from 'react';

import type { ColorName } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { Card, Column, Row } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  description: string;
  /** The action that resolves the condition. */
  children?: ReactNode;
}

/** A card that explains a condition of the screen that it is on. */
export function Notice({ icon, iconColor = 'accent', title, description, children }: NoticeProps) {
  return (
    <Card>
      <Row align="flex-start" gap="md">
        <Icon name={icon} color={iconColor} />
        <Column flex={1} gap="xs">
          <Text isBold>{title}</Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
          {children && <Row>{children}</Row>}
        </Column>
      </Row>
    </Card>
  );
}
