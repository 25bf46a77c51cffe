import type { Timestamp } from '../../dates/localDate';

/** A type that the user chose for a title. */
export interface TypeCorrection {
  /** The title after `normalizeForSearch`. */
  normalizedTitle: string;
  typeId: string;
  updatedAt: Timestamp;
}
