import { useState } from 'react';
import { Platform, type TextStyle } from 'react-native';
import { type MarkedStyles, useMarkdown } from 'react-native-marked';

import { Column } from '../../components/Layout';
import { createStyles } from '../../theme/theme';
import { fontFamilies, radius, spacing, textVariants } from '../../theme/tokens';
import { GuideRenderer } from './GuideRenderer';
import { GuideTokenizer } from './markdownSyntax';

/** A guide's Markdown in the reading type. */
export function MarkdownText({ children }: { children: string }) {
  const styles = useStyles();
  const [renderer] = useState(() => new GuideRenderer());
  const [tokenizer] = useState(() => new GuideTokenizer());
  const blocks = useMarkdown(children, { renderer, tokenizer, styles });
  return <Column gap="md">{blocks}</Column>;
}

const useStyles = createStyles((colors) => {
  // Each weight and slant is its own font family, so the library's synthetic ones are reset.
  const text: TextStyle = {
    ...textVariants.content,
    color: colors.textPrimary,
    fontStyle: 'normal',
    fontWeight: 'normal',
  };
  const heading: TextStyle = { ...text, ...textVariants.heading, borderBottomWidth: 0 };
  const codeText: TextStyle = {
    ...text,
    ...textVariants.body,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  };
  return {
    text,
    li: text,
    link: text,
    strikethrough: text,
    em: { ...text, fontFamily: fontFamilies.serifItalic },
    strong: { ...text, fontFamily: fontFamilies.serifBold },
    h1: heading,
    h2: heading,
    h3: heading,
    h4: heading,
    h5: heading,
    h6: heading,
    paragraph: { paddingVertical: 0 },
    blockquote: {
      gap: spacing.sm,
      paddingLeft: spacing.md,
      borderLeftWidth: 2,
      borderLeftColor: colors.accent,
      opacity: 1,
    },
    codeText,
    codespan: { ...codeText, backgroundColor: colors.surface },
    code: { padding: spacing.md, borderRadius: radius.card, backgroundColor: colors.surface },
    hr: { borderBottomColor: colors.divider },
  } satisfies MarkedStyles;
});
