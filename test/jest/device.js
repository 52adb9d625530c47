/** The state of the simulated phone. The mocks in mockNativeModules.js read and write it. */
export const device = {
  /** Restores a phone with a fresh installation, English as its language, and a connection. */
  reset() {
    this.languageCode = 'en';
    this.isConnected = true;
    this.connectionListeners = new Set();
    this.initialUrl = null;
    this.urlListeners = new Set();
    this.secureStore = new Map();
    /** The open in-app browser, `{url, close(result)}`, or null. */
    this.authSession = null;
  },

  /** Returns the connection in the shape that NetInfo reports. */
  getConnectionState() {
    const { isConnected } = this;
    return { type: isConnected ? 'wifi' : 'none', isConnected, isInternetReachable: isConnected };
  },
};

device.reset();
