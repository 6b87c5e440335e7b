import { z } from 'zod';
import { NotFoundError } from './errors.js';
import { renderPage } from './pages.js';

/** The app states its link prefix in X-App-Url. A prefix outside APP_URLS is never linked to. */
export function resolveAppUrl(settings, request) {
  const requestedUrl = request.get('X-App-Url');
  return settings.APP_URLS.includes(requestedUrl) ? requestedUrl : settings.APP_URLS[0];
}

/**
 * Builds an https link that forwards to the app, for mail clients and card issuers, which do not
 * accept a custom scheme.
 *
 * @param {{appUrl: string, screen: string, token?: string}} link `screen` is `email-link`,
 *   `payment-return` or `labels/<id>`.
 */
export function buildForwardingUrl(settings, { appUrl, screen, token }) {
  const appIndex = Math.max(settings.APP_URLS.indexOf(appUrl), 0);
  return appendToken(`${settings.PUBLIC_URL}/open/${appIndex}/${screen}`, token);
}

function appendToken(url, token) {
  return token ? `${url}?${new URLSearchParams({ token })}` : url;
}

export const forwardingRoute = {
  method: 'get',
  path: '/open/:appIndex/:screen',
  summary: 'Forward a browser to the app',
  access: 'public',
  params: z.object({
    appIndex: z.coerce.number().int().nonnegative(),
    screen: z.enum(['email-link', 'payment-return']),
  }),
  query: z.object({ token: z.string().max(100).optional() }),
  async handle({ settings }, { params, query, response }) {
    const appUrl = settings.APP_URLS[params.appIndex];
    if (!appUrl) throw new NotFoundError();
    const url = appendToken(`${appUrl}${params.screen}`, query.token);
    const page = renderPage({
      title: 'Opening Parcelwren',
      paragraphs: ['If nothing happens, tap the button on the phone that has the app.'],
      link: { label: 'Open Parcelwren', url },
      redirectUrl: url,
    });
    response.send(page);
  },
};
