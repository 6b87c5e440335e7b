import { addDays } from '@parcelwren/rules/time';
import pick from 'lodash/pick.js';
import { buildForwardingUrl } from '../../http/appLinks.js';
import { deletePushToken } from '../accounts/userQueries.js';
import {
  deleteNotificationsBefore,
  findPendingNotification,
  markNotificationProcessed,
} from './notificationQueries.js';
import { MAX_TRACKING_DAYS } from './pollSchedule.js';

function buildPayload(notification) {
  return pick(notification, ['id', 'title', 'body', 'path']);
}

function sendBySocket({ live }, notification) {
  return live.deliverEvent(notification.user_id, 'notification', buildPayload(notification));
}

async function sendByPush({ pool, gateways }, notification) {
  const token = notification.push_token;
  if (!gateways.push || !token) return false;
  const { outcome } = await gateways.push.sendPush({ token, ...buildPayload(notification) });
  if (outcome === 'invalid_token') await deletePushToken(pool, token);
  return outcome === 'sent';
}

async function sendByMail({ gateways, settings, logger }, notification) {
  if (!notification.mail_fallback) return false;
  const [appUrl] = settings.APP_URLS;
  const url = buildForwardingUrl(settings, { appUrl, screen: notification.path });
  try {
    await gateways.mail.sendMail({
      to: notification.email,
      subject: notification.title,
      text: [
        notification.body,
        `See it in Parcelwren:\n${url}`,
        'To choose which alerts you get, open Account, then Notifications.',
      ].join('\n\n'),
    });
    return true;
  } catch (error) {
    // A refused mailbox would be refused on every retry.
    if (error.kind !== 'rejected') throw error;
    logger.warn({ err: error, notificationId: notification.id }, 'notification mail refused');
    return false;
  }
}

/** Tries each channel in turn and returns the name of the one that delivered it. */
async function sendNotification(context, notification) {
  if (await sendBySocket(context, notification)) return 'socket';
  if (await sendByPush(context, notification)) return 'push';
  if (await sendByMail(context, notification)) return 'mail';
  return 'none';
}

export async function deliverNotification(context, { notificationId }) {
  const { pool, clock } = context;
  const notification = await findPendingNotification(pool, notificationId);
  if (!notification) return;
  const channel = await sendNotification(context, notification);
  await markNotificationProcessed(pool, { notificationId, channel, now: clock.now() });
}

/** A row is what prevents a repeat, so it is kept for as long as its label can be tracked. */
export function deleteOldNotifications({ pool, clock }) {
  return deleteNotificationsBefore(pool, addDays(clock.now(), -MAX_TRACKING_DAYS));
}
