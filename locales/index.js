import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './en/account.json';
import address from './en/address.json';
import auth from './en/auth.json';
import common from './en/common.json';
import hazmat from './en/hazmat.json';
import home from './en/home.json';
import labels from './en/labels.json';
import orders from './en/orders.json';
import payment from './en/payment.json';
import plans from './en/plans.json';
import ship from './en/ship.json';
import tracking from './en/tracking.json';

export const i18n = i18next.use(initReactI18next);

i18n.init({
  lng: 'en',
  resources: {
    en: {
      account,
      address,
      auth,
      common,
      hazmat,
      home,
      labels,
      orders,
      payment,
      plans,
      ship,
      tracking,
    },
  },
  defaultNS: 'common',
  initAsync: false,
  // React renders strings as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});

/** Messages from the rules and the server are English text that is its own translation key. */
export function translateMessage(message) {
  return i18n.t(message, {
    ns: 'messages',
    keySeparator: false,
    nsSeparator: false,
    skipInterpolation: true,
  });
}

/** The text to show for any thrown value. */
export function describeError(error) {
  if (error.userMessage) return translateMessage(error.userMessage);
  const [code, namespace = 'common'] = String(error.code).split(':').reverse();
  return i18n.t([`${namespace}:errors.${code}`, 'common:errors.unknown']);
}
