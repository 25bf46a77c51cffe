export interface NetworkMonitor {
  isConnected(): Promise<boolean>;
}
