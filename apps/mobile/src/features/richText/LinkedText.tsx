import { Text, type TextProps } from '../../components/Text';
import { InlineLink, MentionLink } from './InlineLink';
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
          <MentionLink key={index} {...linkProps}>
            {text}
          </MentionLink>
        ) : (
          <InlineLink key={index} {...linkProps} url={text}>
            {text}
          </InlineLink>
        );
      })}
    </Text>
  );
}
