import NetInfo from '@react-native-community/netinfo';

function getStatus({ isConnected, isInternetReachable }) {
  if (isConnected === false) return 'deviceOffline';
  if (typeof isInternetReachable !== 'boolean') return null;
  return isInternetReachable ? 'online' : 'serverUnreachable';
}

/** Reachability means our own health route; NetInfo would otherwise poll a third party. */
export function createConnectivity({ apiUrl }) {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
    reachabilityShortTimeout: 3000,
    reachabilityLongTimeout: 60_000,
    reachabilityRequestTimeout: 15_000,
  });

  return {
    /** Calls `listener(status)` on each settled status, and returns an unsubscribe function. */
    subscribe(listener) {
      return NetInfo.addEventListener((state) => {
        const status = getStatus(state);
        if (status) listener(status);
      });
    },
    recheck: () => NetInfo.refresh(),
  };
}
