import { Text } from './Text';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="overline" color="textTertiary">
      {children}
    </Text>
  );
}
