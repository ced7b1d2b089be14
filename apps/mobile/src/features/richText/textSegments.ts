export interface TextSegment {
  kind: 'text' | 'link' | 'mention';
  text: string;
}

// A link keeps balanced parentheses and excludes the punctuation that ends its sentence.
const LINK_PATTERN =
  /(\b(?:https?:\/\/|www\.)(?:[^\s<>"()]|\([^\s<>"()]*\))*(?:[^\s<>"().,;:!?'’”\]]|\([^\s<>"()]*\)))/i;
// Matches what the server notifies, which excludes e-mail addresses, URL paths and "@jos" in "@josé".
const MENTION_PATTERN = /(?<![\p{L}\p{N}_@/])(@\w{3,20})(?![\w\p{Script=Latin}\p{M}])/u;
const PARTIAL_MENTION_PATTERN = /(?<![\p{L}\p{N}_@/])@(\w{1,20})$/u;

/** `pattern` has one capture group, so `split` puts the matches at odd indexes. */
function splitByPattern(text: string, pattern: RegExp, kind: TextSegment['kind']): TextSegment[] {
  return text
    .split(pattern)
    .map((part, index): TextSegment => ({ kind: index % 2 === 1 ? kind : 'text', text: part }))
    .filter((segment) => segment.text !== '');
}

export function splitTextSegments(text: string): TextSegment[] {
  return splitByPattern(text, LINK_PATTERN, 'link').flatMap((segment) =>
    segment.kind === 'text' ? splitByPattern(segment.text, MENTION_PATTERN, 'mention') : segment,
  );
}

/** Returns the handle prefix that ends at `cursorIndex`, without its at sign. */
export function findMentionPrefix(text: string, cursorIndex: number): string | undefined {
  return PARTIAL_MENTION_PATTERN.exec(text.slice(0, cursorIndex))?.[1];
}

/** Replaces the mention at `cursorIndex` with `handle` and a space. */
export function completeMention(text: string, cursorIndex: number, handle: string) {
  const textBefore = text.slice(0, cursorIndex).replace(PARTIAL_MENTION_PATTERN, `@${handle} `);
  const textAfter = text.slice(cursorIndex).replace(/^\w* ?/, '');
  return { text: textBefore + textAfter, cursorIndex: textBefore.length };
}
