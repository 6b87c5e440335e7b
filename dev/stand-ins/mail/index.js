import { once } from 'node:events';
import escapeHtml from 'escape-html';
import { Router } from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { renderStandInPage } from '../page.js';

const INBOX_PAGE_SIZE = 50;

function renderMessage({ to, subject, text }) {
  const body = escapeHtml(text).replace(/https?:\/\/\S+/g, '<a href="$&">$&</a>');
  return `<section><h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(to)}</p><pre>${body}</pre></section>`;
}

/** A local SMTP server with an inbox page. `messages` is in order of arrival. */
export async function createMailStandIn() {
  const messages = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ from, subject, text, headers }) => {
        const to = session.envelope.rcptTo.map((recipient) => recipient.address).join(', ');
        messages.push({ to, from: from.value[0], subject, text, headers });
        callback();
      }, callback);
    },
  });
  // A client that is killed mid-message resets its connection.
  smtpServer.on('error', (error) => {
    if (error.code !== 'ECONNRESET' && error.code !== 'EPIPE') throw error;
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  const router = Router().get('/', (request, response) => {
    const sections = messages.slice(-INBOX_PAGE_SIZE).reverse().map(renderMessage);
    response.send(renderStandInPage('Inbox', sections.join('') || '<p>No mail yet.</p>'));
  });

  return {
    router,
    messages,
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${socketServer.address().port}`,
      MAIL_FROM: 'hello@parcelwren.example',
    },
    controls: [],
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
