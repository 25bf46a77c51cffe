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
