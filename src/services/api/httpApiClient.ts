import axios, { HttpStatusCode, type CreateAxiosDefaults } from 'axios';
import { BUCKETS } from '../../domain/tasks/task';
import { DEFAULT_TYPE_IDS } from '../../domain/taskTypes/taskType';
import {
  QuotaExceededError,
  type ApiClient,
  type SortResult,
} from './ApiClient';
import type { components } from './schema';

type Schemas = components['schemas'];

const REQUEST_TIMEOUT_MS = 10_000;

function getSortResult(
  response: Schemas['SortResponse'] | null,
  index: number,
): SortResult {
  const result = Array.isArray(response?.results)
    ? response.results.find(candidate => candidate?.index === index)
    : undefined;
  if (
    !result ||
    !BUCKETS.includes(result.bucket) ||
    !Object.keys(DEFAULT_TYPE_IDS).includes(result.typeName)
  ) {
    throw new Error(
      `POST /sort response has no valid result for index ${index}`,
    );
  }
  return result;
}

function throwSortError(error: unknown): never {
  const isQuotaExceeded =
    axios.isAxiosError(error) &&
    error.response?.status === HttpStatusCode.TooManyRequests;
  // An AxiosError holds the request body, which must not reach a log.
  const message = `POST /sort failed: ${error}`;
  throw isQuotaExceeded ? new QuotaExceededError(message) : new Error(message);
}

export function createHttpApiClient(config: CreateAxiosDefaults): ApiClient {
  const http = axios.create({ timeout: REQUEST_TIMEOUT_MS, ...config });

  return {
    async getLatestVersion() {
      const { data } = await http.get<Schemas['Version'] | null>('/version');
      if (typeof data?.latest !== 'string') {
        throw new Error('GET /version response has no string field "latest"');
      }
      return data.latest;
    },

    async sortItems(request, signal) {
      const { data } = await http
        .post<Schemas['SortResponse'] | null>('/sort', request, { signal })
        .catch(throwSortError);
      return request.items.map((_, index) => getSortResult(data, index));
    },
  };
}
