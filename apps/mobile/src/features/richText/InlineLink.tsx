import { StyleSheet } from 'react-native';

import { Text, type TextProps } from '../../components/Text';
import { useOpenLink } from './useOpenLink';

/** A link inside a paragraph. */
export function InlineLink({ url, color = 'link', ...props }: TextProps & { url: string }) {
  const openLink = useOpenLink();
  return (
    <Text {...props} role="link" color={color} onPress={() => openLink(url)} style={styles.link} />
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
