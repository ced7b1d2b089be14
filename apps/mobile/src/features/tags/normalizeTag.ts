/** Applies the server's normalization, so that a chip shows the tag as it will be stored. */
export function normalizeTag(text: string): string {
  return text
    .replace(/^[\s#]+/, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
    .normalize('NFC');
}
