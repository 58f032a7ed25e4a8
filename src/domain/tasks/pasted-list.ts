export const MAX_LIST_LINES = 500;

export interface ListLine {
  text: string;
  /** It stands further in than the list's first line. */
  isIndented: boolean;
}

/** A bullet or a number, then a box, as notes apps and Markdown write them. */
const MARKER =
  /^(?:[-*+–—](?:\s+|$)|[•◦▪‣·●○]\s*|\d{1,3}[.)]\s+)?(?:\[[ xX]?\]\s*|[☐□☑✓✔✅]\uFE0F?\s*)?/;
const RULE = /^[-=_*]{3,}$/;

/** The items of a pasted list, without its markers and empty lines. A single line is left whole. */
export function listLines(text: string): ListLine[] {
  const lines = text.split(/[\r\n\u2028\u2029]+/).filter((line) => line.trim() !== '');
  if (lines.length === 1) {
    return [{ text: text.trim(), isIndented: false }];
  }
  const depthOf = (line = ''): number => line.replaceAll('\t', '    ').search(/\S/);
  // One stray space is no indent.
  const isIndented = (line: string): boolean => depthOf(line) > depthOf(lines[0]) + 1;
  return lines
    .map((line) => ({ text: line.trim().replace(MARKER, ''), isIndented: isIndented(line) }))
    .filter((line) => line.text !== '' && !RULE.test(line.text));
}
