import { withTimeout } from 'es-toolkit';
import { createTransport } from 'nodemailer';

// The app aborts a request after 15 s, so the failure must reach it before then.
const SEND_TIMEOUT_MS = 10_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted `message`. */
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string, timeoutMs = SEND_TIMEOUT_MS): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async sendMail(message) {
      // The transport's timeouts close a stalled socket, but each covers one step of the exchange only.
      await withTimeout(() => transport.sendMail({ from, ...message }), timeoutMs);
    },
  };
}

/** Whether `error`, thrown by `sendMail`, is the SMTP server's permanent refusal of the recipient's mailbox. */
export function isRecipientRejection(error: unknown): boolean {
  const { command, responseCode } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && [501, 550, 551, 553].includes(responseCode ?? 0);
}
