/** Returns `text` on one line, with single spaces. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** `maxLength` counts code points, as the server does, so no surrogate pair is split. */
export function truncateText(text: string, maxLength: number, ellipsis = ''): string {
  const codePoints = Array.from(text);
  return codePoints.length > maxLength ? codePoints.slice(0, maxLength).join('') + ellipsis : text;
}
