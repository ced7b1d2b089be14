export interface TextSegment {
  kind: 'text' | 'link' | 'mention';
  text: string;
}

// A link keeps balanced parentheses and excludes the punctuation that ends its sentence.
const URL_SUFFIX_PATTERN =
  /(?:[^\s<>"()]|\([^\s<>"()]*\))*(?:[^\s<>"().,;:!?'’”\]]|\([^\s<>"()]*\))/;
const LINK_PATTERN = new RegExp(`(\\b(?:https?://|www\\.)${URL_SUFFIX_PATTERN.source})`, 'i');
// Only common top-level domains in lower case, which excludes "index.html" and "done.Net result".
const HOST_PATTERN =
  /(?<![^\s("“«])(?:[A-Za-z\d-]+\.)+(?:com|org|net|edu|gov|info|io|dev|eu|uk|es)(?![\p{L}\p{N}@-]|\.\w)/u;
const SCHEMELESS_LINK_PATTERN = new RegExp(
  `(${HOST_PATTERN.source}(?:[/?#]${URL_SUFFIX_PATTERN.source})?)`,
  HOST_PATTERN.flags,
);
// Matches what the server notifies, which excludes e-mail addresses, URL paths and "@jos" in "@josé".
const MENTION_PATTERN = /(?<![\p{L}\p{N}_@/])(@\w{3,20})(?![\w\p{Script=Latin}\p{M}])/u;
// People also type a display name, such as "@María", to find its handle.
const PARTIAL_MENTION_PATTERN = /(?<![\p{L}\p{N}_@/])@([\w\p{L}\p{M}]{1,20})$/u;

/** `pattern` has one capture group, so `split` puts the matches at odd indexes. */
function splitSegment(segment: TextSegment, pattern: RegExp, kind: TextSegment['kind']) {
  if (segment.kind !== 'text') return [segment];
  return segment.text
    .split(pattern)
    .map((part, index): TextSegment => ({ kind: index % 2 === 1 ? kind : 'text', text: part }))
    .filter(({ text }) => text !== '');
}

export function splitTextSegments(text: string): TextSegment[] {
  return splitSegment({ kind: 'text', text }, LINK_PATTERN, 'link')
    .flatMap((segment) => splitSegment(segment, SCHEMELESS_LINK_PATTERN, 'link'))
    .flatMap((segment) => splitSegment(segment, MENTION_PATTERN, 'mention'));
}

/** Returns the partial mention that ends at `cursorIndex`, without its at sign. */
export function findMentionPrefix(text: string, cursorIndex: number): string | undefined {
  return PARTIAL_MENTION_PATTERN.exec(text.slice(0, cursorIndex))?.[1];
}

/** Replaces the mention at `cursorIndex` with `handle` and a space. */
export function completeMention(text: string, cursorIndex: number, handle: string) {
  const textBefore = text.slice(0, cursorIndex).replace(PARTIAL_MENTION_PATTERN, `@${handle} `);
  const textAfter = text.slice(cursorIndex).replace(/^[\w\p{Script=Latin}\p{M}]* ?/u, '');
  return { text: textBefore + textAfter, cursorIndex: textBefore.length };
}

/** Ends `text` with a mention of `handle` and a space, unless it has that mention already. */
export function appendMention(text: string, handle: string): string {
  const mention = `@${handle}`;
  if (splitTextSegments(text).some((segment) => segment.text === mention)) return text;
  return `${text.trimEnd()} ${mention} `.trimStart();
}
