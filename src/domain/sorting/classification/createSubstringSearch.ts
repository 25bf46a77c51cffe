/**
 * Returns a function that lists, in ascending order, the indexes of the `lines` that contain a
 * substring. `indexOf` on the joined lines is several times faster on Hermes than a call per line.
 * No line or substring may contain a line feed.
 */
export function createSubstringSearch(
  lines: string[],
): (substring: string) => number[] {
  const text = lines.map(line => `${line}\n`).join('');
  const lineIndexesByEndOffset = new Map<number, number>();
  let textLength = 0;
  lines.forEach((line, lineIndex) => {
    textLength += line.length + 1;
    lineIndexesByEndOffset.set(textLength, lineIndex);
  });

  return substring => {
    const lineIndexes: number[] = [];
    let matchOffset = text.indexOf(substring);
    while (matchOffset !== -1 && matchOffset < text.length) {
      const endOffset = text.indexOf('\n', matchOffset) + 1;
      lineIndexes.push(lineIndexesByEndOffset.get(endOffset)!);
      matchOffset = text.indexOf(substring, endOffset);
    }
    return lineIndexes;
  };
}
