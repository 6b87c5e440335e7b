import nodemailer from 'nodemailer';
import { GatewayError } from '../errors.js';

const TIMEOUT_MS = 15_000;

/**
 * @typedef {object} MailGateway
 * @property {(message: MailMessage) => Promise<void>} sendMail
 *
 * @typedef {object} MailMessage Plain text only, so user text needs no escaping.
 * @property {string} to One address.
 * @property {string} subject
 * @property {string} text
 * @property {string} [senderName] Display name beside MAIL_FROM.
 * @property {string} [replyTo]
 * @property {Record<string, string>} [headers]
 */

/** @returns {MailGateway} */
export function createMailGateway({ settings }) {
  const transport = nodemailer.createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async sendMail({ to, senderName = 'Parcelwren', ...message }) {
      try {
        await transport.sendMail({
          ...message,
          from: { name: senderName, address: settings.MAIL_FROM },
          to: { name: '', address: to },
        });
      } catch (error) {
        throw new GatewayError(`SMTP delivery failed: ${error.code}`, {
          service: 'mail',
          kind: error.code === 'EENVELOPE' && error.responseCode >= 500 ? 'rejected' : 'unknown',
        });
      }
    },
  };
}
