import type { ReactNode } from 'react';
import { type TextStyle, View, type ViewStyle } from 'react-native';
import { Renderer } from 'react-native-marked';

import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { InlineLink } from './InlineLink';
import { LinkedText } from './LinkedText';
import { parseWebUrl } from './webUrl';

type InlineContent = string | ReactNode[];

/** The library's renderer opens any URL and loads remote images. This one does neither. */
export class GuideRenderer extends Renderer {
  override text(content: InlineContent, style?: TextStyle): ReactNode {
    if (typeof content !== 'string') return super.text(content, style);
    return (
      <LinkedText key={this.getKey()} variant="content" style={style}>
        {content}
      </LinkedText>
    );
  }

  override strong(content: InlineContent, style?: TextStyle): ReactNode {
    return this.text(content, style);
  }

  override em(content: InlineContent, style?: TextStyle): ReactNode {
    return this.text(content, style);
  }

  override heading(content: InlineContent): ReactNode {
    return (
      <Text key={this.getKey()} role="heading" variant="heading">
        {content}
      </Text>
    );
  }

  override link(content: InlineContent, url: string): ReactNode {
    if (!parseWebUrl(url)) return this.text(content);
    return (
      <InlineLink key={this.getKey()} variant="content" url={url}>
        {content}
      </InlineLink>
    );
  }

  /** Renders the alt text: loading the image would disclose each reader's address to its host. */
  override image(_imageUrl: string, altText = ''): ReactNode {
    return this.text(altText);
  }

  override linkImage(url: string, _imageUrl: string, altText = ''): ReactNode {
    return this.link(altText || url, url);
  }

  /** Wraps long lines, where the library scrolls them. */
  override code(text: string, _language?: string, frame?: ViewStyle, style?: TextStyle): ReactNode {
    return (
      <View key={this.getKey()} style={frame}>
        {super.text(text, style)}
      </View>
    );
  }

  override list(
    isOrdered: boolean,
    items: ReactNode[],
    _listStyle?: ViewStyle,
    _textStyle?: TextStyle,
    startIndex = 1,
  ): ReactNode {
    return (
      <Column key={this.getKey()} role="list" gap="xs">
        {items.map((item, index) => (
          <Row key={index} role="listitem" align="flex-start" gap="sm">
            <Text variant="content" color="textTertiary">
              {isOrdered ? `${startIndex + index}.` : '•'}
            </Text>
            <Column flex={1}>{item}</Column>
          </Row>
        ))}
      </Column>
    );
  }
}
