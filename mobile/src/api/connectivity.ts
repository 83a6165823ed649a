import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { getServices } from '@/services/registry';

const PROBE_TIMEOUT_MS = 8_000;

let lastProbeTime = 0;

/**
 * Feed TanStack Query's onlineManager and focusManager, which the rest of the app reads.
 * Online means that the server answers: Wi-Fi without a route to it counts as offline.
 */
export function monitorConnectivity(): void {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${getServices().apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
    reachabilityShortTimeout: 3_000,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      // null means that a probe is running.
      if (isInternetReachable !== null) {
        lastProbeTime = 0;
        setOnline(isInternetReachable);
      }
    }),
  );
  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => listener.remove();
  });
}

/** Probe the server now. A new probe cancels a running one, so calls are throttled. */
export function checkConnectivity(): void {
  if (Date.now() - lastProbeTime > PROBE_TIMEOUT_MS) {
    lastProbeTime = Date.now();
    void NetInfo.refresh();
  }
}
