import { SIGN_IN_LINK_MINUTES } from '@parcelwren/rules/accounts';
import { addMinutes } from '@parcelwren/rules/time';
import { buildForwardingUrl } from '../../http/appLinks.js';
import { insertLink } from './linkQueries.js';
import { generateSignInCode, generateToken, hashSignInCode, hashToken } from './secrets.js';
import { findUser } from './userQueries.js';

const CONFIRMATION_LINK_MINUTES = 24 * 60;

async function createLink({ pool, clock, settings }, { email, appUrl, lifetimeMinutes }) {
  const token = generateToken();
  const code = generateSignInCode();
  await insertLink(pool, {
    email,
    tokenHash: hashToken(token),
    codeHash: hashSignInCode(settings.SECRET_KEY, { email, code }),
    expiresAt: addMinutes(clock.now(), lifetimeMinutes),
  });
  return { code, url: buildForwardingUrl(settings, { appUrl, screen: 'email-link', token }) };
}

/** Behaves the same whether or not `email` has an account. */
export async function sendSignInMail(context, { email, appUrl }) {
  await context.rateLimiter.consume('mail', email);
  const lifetimeMinutes = SIGN_IN_LINK_MINUTES;
  const { url, code } = await createLink(context, { email, appUrl, lifetimeMinutes });
  await context.gateways.mail.sendMail({
    to: email,
    subject: 'Sign in to Parcelwren',
    text: [
      `Open this link on your phone to sign in:\n${url}`,
      `Reading this on another device? Type this code in the app: ${code}`,
      `The link and the code work once, for ${lifetimeMinutes} minutes. If you didn’t ask for them, ignore this email.`,
    ].join('\n\n'),
  });
}

export async function sendConfirmationMail(context, { userId, appUrl }) {
  const user = await findUser(context.pool, userId);
  if (!user || user.email_confirmed_at) return;
  const lifetimeMinutes = CONFIRMATION_LINK_MINUTES;
  const { url } = await createLink(context, { email: user.email, appUrl, lifetimeMinutes });
  await context.gateways.mail.sendMail({
    to: user.email,
    subject: 'Confirm your email for Parcelwren',
    text: [
      'Welcome to Parcelwren. You can start shipping right away.',
      `To confirm your email, open this link within a day, on the phone you signed up with:\n${url}`,
      'If you didn’t sign up, ignore this email.',
    ].join('\n\n'),
  });
}
