export interface ApiClient {
  /** Rejects when the request fails or the response is malformed. */
  getLatestVersion(): Promise<string>;
}
