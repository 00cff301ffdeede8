/** Stands in for expo-network. */
export class FakeNetwork {
  isConnected = true;
  listeners = new Set();

  async getNetworkStateAsync() {
    return { isConnected: this.isConnected };
  }

  addNetworkStateListener(listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  setConnected(isConnected) {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener({ isConnected }));
  }
}
