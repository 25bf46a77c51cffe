import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import { version } from '../../package.json';
import { getLocalDate } from '../../src/domain/dates/localDate';
import { sortOnDevice } from '../../src/domain/sorting/sortOnDevice';
import {
  DEFAULT_TYPE_IDS,
  type DefaultTypeName,
} from '../../src/domain/taskTypes/taskType';
import type { SortRequest, SortResult } from '../../src/services/api/ApiClient';
import type { Clock } from '../../src/services/clock/Clock';

const DEFAULT_TYPE_NAMES = Object.keys(DEFAULT_TYPE_IDS) as DefaultTypeName[];

/** Resolves after `delayMs`, unless the request times out or is aborted first. */
function waitForResponse(
  delayMs: number,
  { timeout = Infinity, signal }: InternalAxiosRequestConfig,
): Promise<void> {
  return new Promise((resolve, reject) => {
    signal?.addEventListener?.('abort', () => reject(new CanceledError()));
    if (delayMs < timeout) {
      setTimeout(resolve, delayMs);
    } else {
      setTimeout(
        () =>
          reject(
            new AxiosError(
              `timeout of ${timeout}ms exceeded`,
              AxiosError.ECONNABORTED,
            ),
          ),
        timeout,
      );
    }
  });
}

/** Answers the real API client through an axios adapter, with keyword-based results. */
export class FakeApiServer {
  delayMs = 0;
  status: 200 | 429 | 500 = 200;
  latestVersion = version;
  readonly sortRequests: SortRequest[] = [];

  constructor(private readonly clock: Clock) {}

  readonly adapter: AxiosAdapter = async config => {
    const data =
      config.url === '/sort'
        ? this.sortItems(JSON.parse(config.data))
        : { latest: this.latestVersion };
    await waitForResponse(this.delayMs, config);
    const response = {
      config,
      data,
      status: this.status,
      statusText: '',
      headers: {},
    };
    if (this.status !== 200) {
      throw new AxiosError(
        `Request failed with status code ${this.status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        { ...response, data: null },
      );
    }
    return response;
  };

  private sortItems(request: SortRequest): { results: SortResult[] } {
    this.sortRequests.push(request);
    const today = getLocalDate(this.clock.getTimestamp(), 0);
    const results = request.items.map((text, index) => {
      const [item] = sortOnDevice(text, {
        today,
        lifeArea: 'both',
        corrections: [],
      });
      return {
        index,
        bucket: item?.bucket ?? 'today',
        typeName:
          DEFAULT_TYPE_NAMES.find(
            name => DEFAULT_TYPE_IDS[name] === item?.typeId,
          ) ?? 'Other',
      };
    });
    return { results };
  }
}
