import NetInfo from '@react-native-community/netinfo';
import { SECOND } from '@roomtide/core/time';
import axios from 'axios';

export interface Connectivity {
  /** Tells the listener the present state and every change. Returns a function that stops it. */
  subscribe(listener: (connected: boolean) => void): () => void;
}

const PROBE_MS = 3 * SECOND;

/** Asks until the address answers, with any status. Returns a function that stops it. */
function probe(url: string, onAnswer: () => void): () => void {
  const stopped = new AbortController();
  const timer = setInterval(() => {
    axios.head(url, { signal: stopped.signal, timeout: 3 * PROBE_MS, validateStatus: null }).then(
      () => {
        stop();
        onAnswer();
      },
      () => {},
    );
  }, PROBE_MS);

  function stop(): void {
    clearInterval(timer);
    stopped.abort();
  }
  return stop;
}

export function createPhoneConnectivity(apiUrl: string): Connectivity {
  const reachabilityUrl = `${apiUrl}/health`;
  // Left alone, the library would probe a Google address.
  NetInfo.configure({ reachabilityUrl, reachabilityTest: async (response) => response.ok });
  return {
    subscribe(listener) {
      let claimed: boolean | undefined;
      let stopProbing: (() => void) | undefined;
      const stopListening = NetInfo.addEventListener(({ isConnected }) => {
        // Whether the server answers is the socket's to say: it may be on a network with no internet.
        const connected = isConnected !== false;
        if (connected === claimed) return;
        claimed = connected;
        stopProbing?.();
        // The library misses a network that returns while the app is suspended, even on `refresh`.
        if (!connected) stopProbing = probe(reachabilityUrl, () => listener(true));
        listener(connected);
      });
      return () => {
        stopListening();
        stopProbing?.();
      };
    },
  };
}
