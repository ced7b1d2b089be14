/** Returns the parsed URL, or null unless `text` is an absolute http or https URL. */
export function parseWebUrl(text: string): URL | null {
  return /^https?:\/\//i.test(text) && URL.canParse(text) ? new URL(text) : null;
}
