import {
  type EditorState,
  insertLink,
  toggleBlockMarker,
  toggleInlineMarker,
} from './markdownFormats';

/** Parses text in which braces mark the selection. */
function parseState(markedText: string): EditorState {
  return {
    text: markedText.replace(/[{}]/g, ''),
    selection: { start: markedText.indexOf('{'), end: markedText.indexOf('}') - 1 },
  };
}

describe('toggleInlineMarker', () => {
  it.each([
    ['wraps the selection', 'Turn {off} the pump', 'Turn **{off}** the pump'],
    ['unwraps a wrapped selection', 'Turn **{off}** the pump', 'Turn {off} the pump'],
    ['leaves edge spaces outside the markers', 'Turn{ off }the pump', 'Turn **{off}** the pump'],
    ['puts the cursor between new markers', 'Turn {}', 'Turn **{}**'],
  ])('%s', (_name, input, expected) => {
    expect(toggleInlineMarker(parseState(input), '**')).toEqual(parseState(expected));
  });
});

describe('toggleBlockMarker', () => {
  it.each([
    ['marks the line at the cursor', 'Tools\nKe{}y\nRag', 'Tools\n- Key{}\nRag'],
    ['marks each selected line', 'K{ey\nR}ag', '- Key\n- Rag{}'],
    ['removes a marker that every line has', '- K{ey\n- R}ag', 'Key\nRag{}'],
    ['replaces another marker', '## Key{}', '- Key{}'],
    ['marks an empty first line', '{}\nKey', '- {}\nKey'],
  ])('%s', (_name, input, expected) => {
    expect(toggleBlockMarker(parseState(input), '- ')).toEqual(parseState(expected));
  });
});

describe('insertLink', () => {
  it.each([
    ['selects the URL of selected text', 'See {this}.', 'See [this]({https://}).'],
    ['puts the cursor in an empty label', 'See {}', 'See [{}](https://)'],
  ])('%s', (_name, input, expected) => {
    expect(insertLink(parseState(input))).toEqual(parseState(expected));
  });
});
