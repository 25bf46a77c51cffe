import type { NetworkMonitor } from '../../src/services/network/NetworkMonitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  isOnline = true;

  async isConnected(): Promise<boolean> {
    return this.isOnline;
  }
}
