export interface Selection {
  start: number;
  end: number;
}

export interface EditorState {
  text: string;
  selection: Selection;
}

const LINK_SCHEME = 'https://';
const BLOCK_MARKER_PATTERN = /^(#{1,6}|[-*>]|\d+\.) /;

/** Splits the text around the selection. Whitespace at the selection's edges is left outside it. */
function splitAtSelection({ text, selection }: EditorState) {
  const range = text.slice(selection.start, selection.end);
  const selected = range.trim();
  const start = selection.start + range.length - range.trimStart().length;
  return { before: text.slice(0, start), selected, after: text.slice(start + selected.length) };
}

function joinSegments(before: string, selected: string, after: string): EditorState {
  return {
    text: before + selected + after,
    selection: { start: before.length, end: before.length + selected.length },
  };
}

/** Wraps the selection in `marker`, or unwraps it if it is already wrapped. */
export function toggleInlineMarker(state: EditorState, marker: string): EditorState {
  const { before, selected, after } = splitAtSelection(state);
  return before.endsWith(marker) && after.startsWith(marker)
    ? joinSegments(before.slice(0, -marker.length), selected, after.slice(marker.length))
    : joinSegments(before + marker, selected, marker + after);
}

/** Starts each selected line with `marker` in place of any other, or removes it if all have it. */
export function toggleBlockMarker({ text, selection }: EditorState, marker: string): EditorState {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const nextBreakIndex = text.indexOf('\n', selection.end);
  const end = nextBreakIndex === -1 ? text.length : nextBreakIndex;
  const lines = text.slice(start, end).split('\n');
  const prefix = lines.every((line) => line.startsWith(marker)) ? '' : marker;
  const block = lines.map((line) => prefix + line.replace(BLOCK_MARKER_PATTERN, '')).join('\n');
  return joinSegments(text.slice(0, start) + block, '', text.slice(end));
}

/** Makes the selection a link's text and selects the URL. Without text, the cursor waits for it. */
export function insertLink(state: EditorState): EditorState {
  const { before, selected, after } = splitAtSelection(state);
  return selected === ''
    ? joinSegments(`${before}[`, '', `](${LINK_SCHEME})${after}`)
    : joinSegments(`${before}[${selected}](`, LINK_SCHEME, `)${after}`);
}
