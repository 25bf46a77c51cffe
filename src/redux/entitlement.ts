import { selectIsPlusActive } from './selectors';
import type { RootState } from './store';

export class PlusRequiredError extends Error {}

/** Every thunk of a Plus feature calls this first. */
export function assertPlusActive(state: RootState): void {
  if (!selectIsPlusActive(state)) {
    throw new PlusRequiredError('Operation requires plusActive to be true');
  }
}
