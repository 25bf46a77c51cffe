import type {
  ApiClient,
  SortRequest,
  SortResult,
} from '../../src/services/api/ApiClient';
import { createHttpApiClient } from '../../src/services/api/httpApiClient';
import { FakeApiServer } from './FakeApiServer';

/** Lets the dev menu choose between the real server and `FakeApiServer`. */
export class SwitchableApiClient implements ApiClient {
  usesFakeServer = false;

  private readonly fakeClient: ApiClient;

  constructor(
    private readonly realClient: ApiClient,
    readonly fakeServer: FakeApiServer,
  ) {
    this.fakeClient = createHttpApiClient({ adapter: fakeServer.adapter });
  }

  getLatestVersion(): Promise<string> {
    return this.getClient().getLatestVersion();
  }

  sortItems(request: SortRequest, signal: AbortSignal): Promise<SortResult[]> {
    return this.getClient().sortItems(request, signal);
  }

  private getClient(): ApiClient {
    return this.usesFakeServer ? this.fakeClient : this.realClient;
  }
}
