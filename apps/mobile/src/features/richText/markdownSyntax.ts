import { MarkedLexer, MarkedTokenizer } from 'react-native-marked';

import { collapseWhitespace } from './plainText';

const MAX_NESTING_DEPTH = 6;

/**
 * The Markdown of guides. HTML and tables stay literal text, and so does markup below
 * MAX_NESTING_DEPTH, which would otherwise overflow the call stack.
 */
export class GuideTokenizer extends MarkedTokenizer {
  private nestingDepth = 0;

  override html() {
    return undefined;
  }

  override tag() {
    return undefined;
  }

  override table() {
    return undefined;
  }

  override blockquote(source: string) {
    return this.limitNesting(() => super.blockquote(source));
  }

  override list(source: string) {
    return this.limitNesting(() => super.list(source));
  }

  override emStrong(source: string, maskedSource: string, previousCharacter?: string) {
    return this.limitNesting(() => super.emStrong(source, maskedSource, previousCharacter));
  }

  private limitNesting<Token>(readToken: () => Token): Token | undefined {
    if (this.nestingDepth >= MAX_NESTING_DEPTH) return undefined;
    this.nestingDepth += 1;
    const token = readToken();
    this.nestingDepth -= 1;
    return token;
  }
}

interface TextToken {
  type: string;
  text?: string;
  tokens?: TextToken[];
  items?: TextToken[];
}

const INLINE_TOKEN_TYPES = new Set(['text', 'escape', 'strong', 'em', 'del', 'codespan', 'link']);

function getTokenText({ type, text = '', tokens, items }: TextToken): string {
  const content = (items ?? tokens)?.map(getTokenText).join('') ?? text;
  return INLINE_TOKEN_TYPES.has(type) ? content : ` ${content} `;
}

/** Returns the text of `markdown` on one line, without its markup. */
export function stripMarkdown(markdown: string): string {
  const tokens = MarkedLexer(markdown, { gfm: true, tokenizer: new GuideTokenizer() });
  return collapseWhitespace(tokens.map(getTokenText).join(''));
}
