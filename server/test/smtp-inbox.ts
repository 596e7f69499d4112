import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A real SMTP server. Set `inbox.behavior` to 'accept', 'refuse-connection', 'reject-recipient' or 'hang'. */
export async function startSmtpInbox() {
  const createSmtpError = (responseCode) => Object.assign(new Error('Refused'), { responseCode });
  const inbox = {
    behavior: 'accept',
    messages: [],
    url: '',
    getLatestCode: (email) =>
      inbox.messages.findLast((message) => message.to.text === email).text.match(/\d{6}/)[0],
  };

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_session, callback) {
      if (inbox.behavior === 'hang') return;
      callback(inbox.behavior === 'refuse-connection' ? createSmtpError(421) : undefined);
    },
    onRcptTo(_address, _session, callback) {
      callback(inbox.behavior === 'reject-recipient' ? createSmtpError(550) : undefined);
    },
    async onData(stream, _session, callback) {
      inbox.messages.push(await simpleParser(stream));
      callback();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  inbox.url = `smtp://127.0.0.1:${server.server.address().port}`;
  return inbox;
}
