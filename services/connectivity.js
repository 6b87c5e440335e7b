import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

const HEALTH_TIMEOUT_MS = 15_000;
const ONLINE_POLL_MS = 60_000;
const OFFLINE_POLL_MS = 3000;

/** Reports 'online', 'deviceOffline' or 'serverUnreachable', by asking our own health route. */
export function createConnectivity({ apiUrl }) {
  // NetInfo's own probe polls a third party, and Android overrides its result with the system's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let pendingProbe = null;

  /** Concurrent callers share one request. */
  function probeServer() {
    pendingProbe ??= axios
      .head(`${apiUrl}/health`, { timeout: HEALTH_TIMEOUT_MS })
      .then(
        () => 'online',
        () => 'serverUnreachable',
      )
      .finally(() => (pendingProbe = null));
    return pendingProbe;
  }

  return {
    /** Calls `listener(status)` after each check, and returns an unsubscribe function. */
    subscribe(listener) {
      let latestCheckId = 0;
      let pollTimer;

      function discardPendingCheck() {
        latestCheckId += 1;
        clearTimeout(pollTimer);
      }

      const unsubscribe = NetInfo.addEventListener(async ({ isConnected }) => {
        discardPendingCheck();
        const checkId = latestCheckId;
        const status = isConnected === false ? 'deviceOffline' : await probeServer();
        if (checkId !== latestCheckId) return;
        listener(status);
        pollTimer = setTimeout(
          NetInfo.refresh,
          status === 'online' ? ONLINE_POLL_MS : OFFLINE_POLL_MS,
        );
      });

      return () => {
        discardPendingCheck();
        unsubscribe();
      };
    },
    recheck: () => NetInfo.refresh(),
  };
}
