const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;

/**
 * Parses an http or https URL, or a dotted host name with no scheme, such as "example.com/page".
 * Returns null for any other text, and for a URL with credentials, which can disguise its host.
 */
export function parseWebUrl(text: string): URL | null {
  const hasScheme = SCHEME_PATTERN.test(text);
  const absoluteText = hasScheme ? text : `https://${text}`;
  if (!/^https?:\/\/[^./]/i.test(absoluteText) || !URL.canParse(absoluteText)) return null;
  const url = new URL(absoluteText);
  if (url.username !== '' || url.password !== '') return null;
  return hasScheme || url.hostname.includes('.') ? url : null;
}
