import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Tells the listener the present state and every change. Returns a function that stops it. */
  subscribe(listener: (connected: boolean) => void): () => void;
}

export function createPhoneConnectivity(apiUrl: string): Connectivity {
  // Left alone, the library would probe a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });
  return {
    // Whether the server answers is the socket's to say: it may be on a network with no internet.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
