import { MailDev } from 'maildev';

import { OperatorError } from '../src/operator-error.js';

export async function startMailInbox(ports: { smtp: number; web: number }): Promise<MailDev> {
  const inbox = new MailDev({ ...ports, ip: '127.0.0.1', webIp: '127.0.0.1', silent: true });
  await inbox.start().catch((error: Error) => {
    throw new OperatorError(
      `Cannot start the mail inbox (${error.message}): set INBOX_SMTP_PORT and INBOX_WEB_PORT to free ports.`,
    );
  });
  return inbox;
}
