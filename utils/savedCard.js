import { i18n } from '../locales';

/** The title and subtitle of a saved card's row. */
export function describeSavedCard({ brand, last4, expiry_month, expiry_year }) {
  return {
    title: i18n.t('payment:savedCard', { brand: brand || i18n.t('payment:unknownBrand'), last4 }),
    subtitle: i18n.t('payment:expires', {
      month: String(expiry_month).padStart(2, '0'),
      year: String(expiry_year).slice(-2),
    }),
  };
}
