import { collapseWhitespace } from '../richText/plainText';

/** Applies the server's normalization, so that a chip shows the tag as it will be stored. */
export function normalizeTag(text: string): string {
  return collapseWhitespace(text.replace(/^[\s#]+/, ''))
    .toLowerCase()
    .normalize('NFC');
}
