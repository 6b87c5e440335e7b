import { EventEmitter } from 'node:events';
import { act, render } from '@testing-library/react-native';
import AppShell from '../../../app/AppShell';
import { createPdfCache } from '../../../services/pdfCache';
import { signUpThrough } from '../../support/apiDriver';
import { createFakeApi } from '../../support/fakeApi';
import { createFakeBilling } from './fakeBilling';
import { createFakePrinting } from './fakePrinting';
import { createFakePush } from './fakePush';

function createFakeSessionStorage() {
  let storedSession = null;
  return {
    load: async () => storedSession,
    save: async (session) => (storedSession = session),
    clear: async () => (storedSession = null),
  };
}

/** A `subscribe` that reports the current value at once, as connectivity and links do. */
function createFakeSubscription(initialValue) {
  const emitter = new EventEmitter();
  let value = initialValue;
  return {
    subscribe(listener) {
      if (value) listener(value);
      emitter.on('value', listener);
      return () => {
        emitter.off('value', listener);
      };
    },
    emit(newValue) {
      value = newValue;
      emitter.emit('value', value);
    },
  };
}

/**
 * A phone with fake services, on which `launchApp()` renders the whole app. Launching again after
 * `unmount()` is a restart: storage and the fake server keep their contents.
 *
 * @param {{signedIn?: boolean, services?: object}} [options] `services` overrides fakes.
 */
export async function createPhone({ signedIn = true, services: overrides } = {}) {
  const fakeApi = createFakeApi();
  const socket = Object.assign(new EventEmitter(), { connect: jest.fn(), disconnect: jest.fn() });
  const services = {
    api: fakeApi.api,
    billing: createFakeBilling(),
    confirmPayment: jest.fn(fakeApi.confirmPayment),
    connectivity: { ...createFakeSubscription('online'), recheck: jest.fn() },
    createSocket: () => socket,
    links: { ...createFakeSubscription(null), openAuthSession: jest.fn(), openUrl: jest.fn() },
    pdfCache: createPdfCache(),
    printing: createFakePrinting(),
    push: createFakePush(),
    readClipboard: jest.fn(async () => ''),
    writeClipboard: jest.fn(async () => true),
    sessionStorage: createFakeSessionStorage(),
    wallet: { isAvailable: async () => false },
    ...overrides,
  };
  if (signedIn) {
    const { token, user } = await signUpThrough(fakeApi);
    await services.sessionStorage.save({ token, userId: user.id });
  }

  return {
    fakeApi,
    services,
    socket,
    /** @param {string} [path] The deep link that launches the app, such as "plans". */
    launchApp(path = null) {
      services.links.emit(path);
      return render(<AppShell services={services} />);
    },
    setConnection: (status) => act(() => services.connectivity.emit(status)),
  };
}
