import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

/** Deep links into the app, and browser pages that return by one. */
export function createLinks({ appUrl }) {
  // On the web, a return link loads the app in the popup; this hands the link to its opener.
  const isReturnPopup = WebBrowser.maybeCompleteAuthSession().type === 'success';

  function getPath(url) {
    return url?.startsWith(appUrl) ? url.slice(appUrl.length).replace(/^\//, '') : null;
  }

  return {
    /** Calls `listener(path)` for the link that launched the app, and for each later one. */
    subscribe(listener) {
      function handleUrl(url) {
        const path = getPath(url);
        if (path && !isReturnPopup) listener(path);
      }
      Linking.getInitialURL().then(handleUrl);
      const subscription = Linking.addEventListener('url', ({ url, nativeEvent }) => {
        // On the web this also fires for every window message, which carries a `nativeEvent`.
        if (!nativeEvent) handleUrl(url);
      });
      return () => subscription.remove();
    },

    /**
     * Opens `url` in the system browser until it redirects to `returnPath`. Resolves with that
     * path and its query string, or with null when the user closes the browser.
     */
    async openAuthSession(url, returnPath) {
      const result = await WebBrowser.openAuthSessionAsync(url, `${appUrl}${returnPath}`);
      return result.type === 'success' ? getPath(result.url) : null;
    },

    openUrl: (url) => Linking.openURL(url),
  };
}
