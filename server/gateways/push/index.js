/**
 * The product takes no push vendor, so this module holds only the interface. To reach closed apps,
 * hand an implementation to `createApp` as `gateways.push`.
 *
 * @typedef {object} PushGateway
 * @property {(message: PushMessage) => Promise<{outcome: 'sent' | 'invalid_token'}>} sendPush
 *   `invalid_token` means that APNs or FCM no longer knows the token, which is then deleted. Any
 *   other failure must reject, so that the delivery job is retried.
 *
 * @typedef {object} PushMessage
 * @property {string} token `ios:<APNs device token>` or `android:<FCM registration token>`.
 * @property {string} id Equal across retries. Use it as the collapse id.
 * @property {string} title
 * @property {string} body
 * @property {string} path expo-notifications reads it from the `body` key: send `body: {path}` in
 *   an APNs payload, and the same object as a JSON string in an FCM message's `data.body`.
 */

export {};
