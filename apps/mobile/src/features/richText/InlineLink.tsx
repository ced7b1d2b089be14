import { StyleSheet } from 'react-native';

import { useIsInert } from '../../components/InertView';
import { Text, type TextProps } from '../../components/Text';
import { useNavigator } from '../../navigation/useNavigator';
import { useOpenLink } from './useOpenLink';

/** The link role takes keyboard focus, which covered content must not. */
function LinkSpan({ color = 'link', ...props }: TextProps) {
  return <Text {...props} role={useIsInert() ? 'none' : 'link'} color={color} />;
}

/** A web link inside a paragraph. */
export function InlineLink({ url, ...props }: TextProps & { url: string }) {
  const openLink = useOpenLink();
  return <LinkSpan {...props} onPress={() => openLink(url)} style={styles.link} />;
}

/** A link to a profile inside a paragraph. `children` is the handle with its at sign. */
export function MentionLink(props: TextProps & { children: string }) {
  const { openScreen } = useNavigator();
  const handle = props.children.slice(1).toLowerCase();
  return <LinkSpan {...props} isBold onPress={() => openScreen('HandleProfile', { handle })} />;
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
