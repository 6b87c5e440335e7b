import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useConnectionStore } from '../stores/connection';
import { openLink } from '../stores/pendingLink';

/** Feeds connectivity, foregrounding and deep links into the stores and the query cache. */
export function useDeviceEvents({ connectivity, links }) {
  useEffect(() => {
    return connectivity.subscribe((status) => {
      useConnectionStore.setState({ status });
      onlineManager.setOnline(status === 'online');
    });
  }, [connectivity]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      // iOS reports no network changes to an app in the background.
      if (state === 'active') connectivity.recheck();
    });
    return () => subscription.remove();
  }, [connectivity]);

  useEffect(() => links.subscribe(openLink), [links]);
}
