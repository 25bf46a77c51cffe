import type { components } from './schema';

export type SortRequest = components['schemas']['SortRequest'];
export type SortResult = components['schemas']['SortResult'];

/** The server answered 429. */
export class QuotaExceededError extends Error {}

/** Each method rejects when its request fails or the response is malformed. */
export interface ApiClient {
  getLatestVersion(): Promise<string>;
  /** Resolves with one result per item, in item order. */
  sortItems(request: SortRequest, signal: AbortSignal): Promise<SortResult[]>;
}
