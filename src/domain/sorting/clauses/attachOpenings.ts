import type { Segment } from './splitSegments';

/** True when `segment`, which has no word, leads into `next` rather than ending the task before it. */
function leadsIntoNext(
  segment: Segment,
  next: Segment | undefined,
  isAfterOpening: boolean,
): boolean {
  if (next === undefined || next.boundary === 'sentence') {
    return false;
  }
  if (isAfterOpening || next.boundary === 'colon') {
    return true;
  }
  if (segment.tokens.every(token => token.kind === 'filler')) {
    return segment.boundary !== 'comma';
  }
  const followsTaskClosely =
    segment.boundary === 'comma' || segment.boundary === 'dash';
  return next.boundary !== 'and' && (segment.hasOpener || !followsTaskClosely);
}

function prependOpening(opening: Segment[], segment: Segment): Segment {
  const parts = [...opening, segment];
  const { boundary, separators } = parts[0];
  return {
    ...segment,
    boundary,
    separators,
    tokens: parts
      .flatMap(part => part.separators.concat(part.tokens))
      .slice(separators.length),
    hasOpener: parts.some(part => part.hasOpener),
  };
}

/**
 * Joins a segment without a word to the next one where it opens a task: "Tomorrow, call mum".
 * Any other is left to end the task before it: "call mum, tomorrow".
 */
export function attachOpenings(segments: Segment[]): Segment[] {
  const attachedSegments: Segment[] = [];
  let opening: Segment[] = [];
  segments.forEach((segment, index) => {
    if (
      segment.body.length === 0 &&
      leadsIntoNext(segment, segments[index + 1], opening.length > 0)
    ) {
      opening.push(segment);
    } else {
      attachedSegments.push(
        opening.length === 0 ? segment : prependOpening(opening, segment),
      );
      opening = [];
    }
  });
  return attachedSegments;
}
