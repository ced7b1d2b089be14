import { parseWebUrl } from './webUrl';

it.each([
  ['example.com/page', 'https://example.com/page'],
  ['HTTP://Example.com', 'http://example.com/'],
])('parses %j as %j', (text, expectedUrl) => {
  expect(parseWebUrl(text)?.href).toBe(expectedUrl);
});

it.each([
  'javascript:alert(1)',
  'mailto:ana@example.com',
  'ftp://example.com',
  'https://bank.example@example.com',
  'https://:bank.example@example.com',
  'https://',
  './manual.pdf',
  'manual',
])('refuses %j', (text) => {
  expect(parseWebUrl(text)).toBeNull();
});
