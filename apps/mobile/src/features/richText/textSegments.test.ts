import {
  appendMention,
  completeMention,
  findMentionPrefix,
  splitTextSegments,
  type TextSegment,
} from './textSegments';

function extractSegments(text: string, kind: TextSegment['kind']): string[] {
  return splitTextSegments(text)
    .filter((segment) => segment.kind === kind)
    .map((segment) => segment.text);
}

it.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(www.example.com)', ['www.example.com']],
  ['https://example.com/wiki/Pump_(heat), then', ['https://example.com/wiki/Pump_(heat)']],
  ['javascript:alert(1) and ftp://example.com', []],
  ['Try Example.com, or (example.co.uk/grants?a=1).', ['Example.com', 'example.co.uk/grants?a=1']],
  ['Seen example.com?id=7 or example.org?', ['example.com?id=7', 'example.org']],
  ['ana@example.com and ana.es@example.com', []],
  ['Edit index.html in Node.js', []],
  ['Está bien.Es fácil y.está hecho', []],
])('finds the web links in %j', (text, expectedLinks) => {
  expect(extractSegments(text, 'link')).toEqual(expectedLinks);
});

it.each([
  ['Ask @tomas_k, or (@Joon).', ['@tomas_k', '@Joon']],
  ['josé@example.com', []],
  ['Ask @josé, @jose\u0301 or @maría', []],
  ['@tomas_kさん', ['@tomas_k']],
  ['https://example.com/?by=@tomas_k', []],
  [`@ab @${'a'.repeat(21)}`, []],
])('finds the mentions in %j', (text, expectedMentions) => {
  expect(extractSegments(text, 'mention')).toEqual(expectedMentions);
});

it('finds the mention prefix that ends at the cursor', () => {
  expect(findMentionPrefix('Ask @tom today', 8)).toBe('tom');
});

it('finds no mention prefix after a space', () => {
  expect(findMentionPrefix('Ask @tom today', 9)).toBeUndefined();
});

it('completes a mention in the middle of the text', () => {
  expect(completeMention('Ask @tom today', 7, 'tomas_k')).toEqual({
    text: 'Ask @tomas_k today',
    cursorIndex: 13,
  });
});

it('replaces the accented letters after the cursor when it completes a mention', () => {
  expect(completeMention('Hola @María gracias', 9, 'ruiz').text).toBe('Hola @ruiz gracias');
});

it.each([
  ['', '@joon_p '],
  ['Thanks ', 'Thanks @joon_p '],
  ['@joon_p thanks', '@joon_p thanks'],
])('appends a mention to %j once', (text, expectedText) => {
  expect(appendMention(text, 'joon_p')).toBe(expectedText);
});
