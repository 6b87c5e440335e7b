import * as Clipboard from 'expo-clipboard';
import { io } from 'socket.io-client';
import { createApi } from './api/index.js';
import { createBilling } from './billing';
import { confirmPayment } from './cardPayment.js';
import { createConnectivity } from './connectivity';
import { createLinks } from './links';
import { createPdfCache } from './pdfCache';
import { createPrinting } from './printing';
import { createPush } from './push';
import { sessionStorage } from './sessionStorage';
import { getApiUrl, getAppUrl } from './urls';
import { createWallet } from './wallet';

/** The app's network and platform services. An entry point passes them to AppShell. */
export function createServices() {
  const apiUrl = getApiUrl();
  const appUrl = getAppUrl();
  const connectivity = createConnectivity({ apiUrl });
  return {
    api: createApi({ apiUrl, appUrl, onUnreachable: connectivity.recheck }),
    billing: createBilling(),
    confirmPayment,
    connectivity,
    createSocket: (token) =>
      io(apiUrl, {
        auth: { token },
        transports: ['websocket'],
        autoConnect: false,
        forceNew: true,
      }),
    links: createLinks({ appUrl }),
    pdfCache: createPdfCache(),
    printing: createPrinting(),
    push: createPush(),
    readClipboard: () => Clipboard.getStringAsync(),
    writeClipboard: (text) => Clipboard.setStringAsync(text),
    sessionStorage,
    wallet: createWallet(),
  };
}
