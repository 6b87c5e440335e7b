import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;
const MAX_CLIENT_MESSAGE_BYTES = 4096;

/** The pool as the adapter sees it. The adapter calls `connect` only for its LISTEN connection. */
function createAdapterPool(pool, { onReconnect }) {
  let hasLostConnection = false;
  return {
    query: (sql, values) => pool.query(sql, values),
    async connect() {
      const client = await pool.connect();
      // The adapter never releases a lost connection, which would hold a pool slot forever.
      client.once('end', () => {
        hasLostConnection = true;
        client.release(true);
      });
      if (hasLostConnection) onReconnect();
      return client;
    },
  };
}

/**
 * Pushes events to a user's open apps, whichever server they are connected to.
 *
 * @param {object} options
 * @param {(token: string) => Promise<object | null>} options.findUserByToken
 */
export function createLiveUpdates({ pool, logger, findUserByToken }) {
  // Sockets have missed the other servers' events. An app that reconnects authenticates and refetches.
  const adapterPool = createAdapterPool(pool, {
    onReconnect: () => io.sockets.sockets.forEach((socket) => socket.conn.close()),
  });
  // WebSocket only: long polling would need sticky sessions at the load balancer.
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    adapter: createAdapter(adapterPool, {
      errorHandler: (error) => logger.warn({ err: error }, 'socket adapter failed'),
    }),
  });

  io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      const user = typeof token === 'string' ? await findUserByToken(token) : null;
      if (!user) {
        next(new Error('unauthorized'));
        return;
      }
      socket.data.rooms = [`user:${user.id}`, `session:${user.session_id}`];
      next();
    } catch (error) {
      logger.warn({ err: error }, 'socket authentication failed');
      next(new Error('unavailable'));
    }
  });
  io.on('connection', (socket) => socket.join(socket.data.rooms));

  return {
    attach: (httpServer) => io.attach(httpServer),

    /**
     * Tells the user's apps to refetch. Call it after the commit.
     *
     * @param {...('account' | 'labels' | 'purchases' | 'orders' | 'plan')} resources
     */
    publishChange(userId, ...resources) {
      io.to(`user:${userId}`).emit('change', { resources });
    },

    /** Resolves to true when at least one open app acknowledged `event` with `true`. */
    deliverEvent(userId, event, payload) {
      return new Promise((resolve) => {
        io.to(`user:${userId}`)
          .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
          .emit(event, payload, (timeoutError, replies) => resolve(replies.includes(true)));
      });
    },

    disconnectSessions(sessionIds) {
      for (const sessionId of sessionIds) {
        io.in(`session:${sessionId}`).disconnectSockets(true);
      }
    },

    /** Disconnects every socket and closes the attached HTTP server. */
    close: () => io.close(),
  };
}
