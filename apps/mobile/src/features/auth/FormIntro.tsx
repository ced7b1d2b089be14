import type { ReactNode } from 'react';

import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';

/** The headline and explanation above the fields of one step. */
export function FormIntro({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </Column>
  );
}
