import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { sendApiError } from './errors.js';

/** Signs account-deletion notices, sends them, and serves the public key. */
export function createDeletionNotices({ clock, endpointUrl }) {
  const keyId = randomUUID();
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  function buildDeletionNotice({ username, userId = randomUUID() }) {
    const sentAt = clock.now().toISOString();
    const body = {
      metadata: { topic: 'MARKETPLACE_ACCOUNT_DELETION', schemaVersion: '1.0', deprecated: false },
      notification: {
        notificationId: randomUUID(),
        eventDate: sentAt,
        publishDate: sentAt,
        publishAttemptCount: 1,
        data: { username, userId, eiasToken: btoa(userId) },
      },
    };
    const signature = sign('sha1', Buffer.from(JSON.stringify(body)), privateKey).toString(
      'base64',
    );
    const header = btoa(JSON.stringify({ alg: 'ecdsa', kid: keyId, signature, digest: 'SHA1' }));
    return { body, headers: { 'Content-Type': 'application/json', 'X-EBAY-SIGNATURE': header } };
  }

  return {
    buildDeletionNotice,

    async sendDeletionNotice(account) {
      const { body, headers } = buildDeletionNotice(account);
      const response = await fetch(endpointUrl, {
        method: 'POST',
        headers,
        body: JSON.stringify(body),
      });
      return { status: response.status };
    },

    servePublicKey(request, response) {
      if (request.params.keyId !== keyId) {
        return sendApiError(response, { status: 404, errorId: 195001, message: 'Unknown key id' });
      }
      const key = publicKey.export({ type: 'spki', format: 'pem' }).replaceAll('\n', '');
      return response.json({ key, algorithm: 'ECDSA', digest: 'SHA1' });
    },
  };
}
