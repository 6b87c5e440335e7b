import { formatAddressee } from '@parcelwren/rules/addressText';
import { getPlan, PLANS } from '@parcelwren/rules/plans';
import { SERVICES } from '@parcelwren/rules/services';
import { findUser } from '../accounts/userQueries.js';
import { findShipment } from '../shipments/shipmentQueries.js';
import { claimNotice, findMailableLabel, hasOptedOut, releaseNotice } from './noticeQueries.js';
import { buildOptOutUrl, hashEmail } from './optOutLinks.js';

const USPS_TRACKING_URL = 'https://tools.usps.com/go/TrackConfirmAction';

function buildNotice({ label, shipment: { from, to }, optOutUrl }) {
  const senderName = from.company || from.name;
  return {
    to: to.email,
    senderName,
    replyTo: from.email,
    subject: `${senderName} is sending you a package`,
    text: [
      `Hi ${formatAddressee(to)},`,
      `${senderName} is sending you a package by USPS ${SERVICES[label.service].name}.`,
      `Tracking number: ${label.tracking_number}\n${USPS_TRACKING_URL}?tLabels=${label.tracking_number}`,
      'Tracking starts when USPS first scans the package. Reply to this email to reach the sender.',
      `Sent by Parcelwren for ${senderName}. To stop these emails:\n${optOutUrl}`,
    ].join('\n\n'),
    headers: {
      'List-Unsubscribe': `<${optOutUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}

function isNoticeEnabled(user, now) {
  return user.send_shipping_notice && PLANS[getPlan(user, now)].hasShippingNotice;
}

export async function sendShippingNotice({ pool, clock, settings, gateways, logger }, { labelId }) {
  const now = clock.now();
  const label = await findMailableLabel(pool, labelId);
  if (!label) return;
  const user = await findUser(pool, label.user_id);
  if (!isNoticeEnabled(user, now)) return;
  const shipment = await findShipment(pool, label.shipment_id);
  if (!shipment.to.email) return;
  const emailHash = hashEmail(shipment.to.email);
  if (await hasOptedOut(pool, emailHash)) return;

  // Claimed before sending: a crash in between loses the notice instead of repeating it.
  if (!(await claimNotice(pool, { labelId, now }))) return;
  try {
    const optOutUrl = buildOptOutUrl(settings, emailHash);
    await gateways.mail.sendMail(buildNotice({ label, shipment, optOutUrl }));
  } catch (error) {
    if (error.kind === 'rejected') {
      logger.warn({ err: error, labelId }, 'shipping notice recipient rejected');
      return;
    }
    await releaseNotice(pool, labelId);
    throw error;
  }
}
