import { MAX_TITLE_LENGTH } from '../../tasks/taskValidation';

const ZERO_WIDTH_JOINER = '\u200d';
/** Combining accents, the joiner, variation selectors and emoji skin tones. */
const CHARACTER_EXTENDER =
  /[\u0300-\u036f]|\u200d|[\ufe00-\ufe0f]|\ud83c[\udffb-\udfff]/;

/** The last space that fits, else the last boundary between two visible characters. */
function findCutIndex(codePoints: string[], startIndex: number): number {
  const maxIndex = startIndex + MAX_TITLE_LENGTH;
  if (maxIndex >= codePoints.length) {
    return codePoints.length;
  }
  const spaceOffset = codePoints
    .slice(startIndex, maxIndex + 1)
    .lastIndexOf(' ');
  if (spaceOffset > 0) {
    return startIndex + spaceOffset;
  }
  for (let index = maxIndex; index > startIndex; index--) {
    if (
      !CHARACTER_EXTENDER.test(codePoints[index]) &&
      codePoints[index - 1] !== ZERO_WIDTH_JOINER
    ) {
      return index;
    }
  }
  return maxIndex;
}

/** Cuts `title` into parts of at most `MAX_TITLE_LENGTH` code points. Only spaces at the cuts are dropped. */
export function splitLongTitle(title: string): string[] {
  if (title.length <= MAX_TITLE_LENGTH) {
    return [title];
  }
  const codePoints = Array.from(title);
  const parts: string[] = [];
  let startIndex = 0;
  while (startIndex < codePoints.length) {
    const cutIndex = findCutIndex(codePoints, startIndex);
    parts.push(codePoints.slice(startIndex, cutIndex).join(''));
    startIndex = codePoints[cutIndex] === ' ' ? cutIndex + 1 : cutIndex;
  }
  return parts;
}
