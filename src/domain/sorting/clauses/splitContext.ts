import { SHOPPING_VERBS } from '../wordLists/verbs';
import type { Segment } from './splitSegments';

/** What the decision to start a new task at `segment` can look at. */
export interface SplitContext {
  /** The first segment of the current clause that has a word. */
  first: Segment;
  /** The last segment of the current clause that has a word. */
  previous: Segment;
  segment: Segment;
  /** The next few segments. */
  following: Segment[];
}

function isAction({ verbPhrase }: Segment): boolean {
  return (
    verbPhrase?.confidence === 'high' ||
    (verbPhrase?.confidence === 'medium' && verbPhrase.hasObject)
  );
}

/**
 * True when the comma before `segment` is unlikely to continue a list of objects: the clause is not
 * a shopping list, and no "and" closes the list.
 */
export function followsTaskComma({
  first,
  previous,
  segment,
  following,
}: SplitContext): boolean {
  const next = following.find(
    candidate => candidate.boundary !== 'comma' || isAction(candidate),
  );
  const isClosedByAnd = next?.boundary === 'and' && !isAction(next);
  return (
    segment.boundary === 'comma' &&
    previous === first &&
    !SHOPPING_VERBS.has(first.body[0].key) &&
    !isClosedByAnd
  );
}

/** True for "post office" in "call bank, post office, buy stamps". */
export function standsBetweenTasks(context: SplitContext): boolean {
  const [next] = context.following;
  return (
    followsTaskComma(context) && next?.boundary === 'comma' && isAction(next)
  );
}
