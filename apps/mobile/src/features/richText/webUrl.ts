const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;

/**
 * Parses an http or https URL, or a dotted host name with no scheme, such as "example.com/page".
 * Returns null for any other text, and for a URL with a user name, which can disguise its host.
 */
export function parseWebUrl(text: string): URL | null {
  const hasScheme = SCHEME_PATTERN.test(text);
  const absoluteText = hasScheme ? text : `https://${text}`;
  if (!/^https?:\/\/[^./]/i.test(absoluteText) || !URL.canParse(absoluteText)) return null;
  const url = new URL(absoluteText);
  return url.username === '' && (hasScheme || url.hostname.includes('.')) ? url : null;
}
