import { StyleSheet } from 'react-native';

import { Divider, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { LinkedText } from '../richText/LinkedText';

export function RuleRow({ rule, index }: { rule: string; index: number }) {
  return (
    <>
      <Row align="flex-start" gap="md" padding="lg">
        <Text variant="content" color="accent" isBold isCentered style={styles.number}>
          {index + 1}
        </Text>
        <LinkedText variant="content">{rule}</LinkedText>
      </Row>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({ number: { minWidth: spacing.xl, flexShrink: 0 } });
