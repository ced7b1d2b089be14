import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '../../components/Layout';
import { SectionTitle } from '../../components/SectionTitle';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View>
      <Column paddingVertical="xs">
        <SectionTitle>{title}</SectionTitle>
      </Column>
      {children}
    </View>
  );
}
