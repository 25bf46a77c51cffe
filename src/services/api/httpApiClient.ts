import axios, { type CreateAxiosDefaults } from 'axios';
import type { ApiClient } from './ApiClient';
import type { components } from './schema';

const REQUEST_TIMEOUT_MS = 10_000;

export function createHttpApiClient(config: CreateAxiosDefaults): ApiClient {
  const http = axios.create({ timeout: REQUEST_TIMEOUT_MS, ...config });

  return {
    async getLatestVersion() {
      const { data } = await http.get<components['schemas']['Version'] | null>(
        '/version',
      );
      if (typeof data?.latest !== 'string') {
        throw new Error('GET /version response has no string field "latest"');
      }
      return data.latest;
    },
  };
}
