import { Text, type TextProps } from '../../components/Text';
import { useNavigator } from '../../navigation/useNavigator';
import { InlineLink } from './InlineLink';
import { splitTextSegments } from './textSegments';

interface LinkedTextProps extends TextProps {
  children: string;
}

/** Plain text in which web links open the in-app browser and mentions open a profile. */
export function LinkedText({ children, ...props }: LinkedTextProps) {
  // The link color lacks contrast on an accent fill.
  const linkProps: TextProps = {
    variant: props.variant,
    isBold: props.isBold,
    color: props.color === 'onAccent' ? 'onAccent' : 'link',
  };
  return (
    <Text {...props}>
      {splitTextSegments(children).map(({ kind, text }, index) => {
        if (kind === 'text') return text;
        return kind === 'mention' ? (
          <Mention key={index} {...linkProps}>
            {text}
          </Mention>
        ) : (
          <InlineLink key={index} {...linkProps} url={text.replace(/^www\./i, 'https://$&')}>
            {text}
          </InlineLink>
        );
      })}
    </Text>
  );
}

function Mention(props: LinkedTextProps) {
  const { openScreen } = useNavigator();
  const handle = props.children.slice(1).toLowerCase();
  return (
    <Text {...props} role="link" isBold onPress={() => openScreen('HandleProfile', { handle })} />
  );
}
