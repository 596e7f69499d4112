import { randomInt } from 'node:crypto';

import { createRateLimiter } from '../../db/rate-limiter.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import { isRecipientRejection, type MailMessage } from '../../integrations/mailer.js';
import { limits } from '../../limits.js';
import { createSignature } from '../../text/signature.js';
import { findOrCreateUser, toUser } from '../account/user-records.js';
import type { CodeRequest, CodeSent, CodeVerification, Session } from './auth-schemas.js';
import { getClientNetwork } from './client-network.js';
import { createCodeEmail } from './code-email.js';
import { CODE_LIFETIME_SECONDS, redeemCode, saveCode } from './code-store.js';
import type { SessionService } from './session-service.js';

const RESEND_LIMIT = { name: 'sign-in-resend', maxCount: 1, windowSeconds: 60 };
const EMAIL_LIMIT = { name: 'sign-in-email', maxCount: 5, windowSeconds: 3600 };
// A classroom or a mobile carrier puts many learners behind one address.
const NETWORK_LIMIT = { name: 'sign-in-network', maxCount: 60, windowSeconds: 3600 };

export interface AuthService {
  requestCode(codeRequest: CodeRequest, ipAddress: string): Promise<CodeSent>;
  verifyCode(verification: CodeVerification): Promise<Session>;
}

interface AuthServiceOptions extends Pick<
  Dependencies,
  'config' | 'database' | 'getCurrentTime' | 'logger' | 'mailer'
> {
  sessionService: SessionService;
}

function generateCode(): string {
  return String(randomInt(10 ** limits.signInCodeLength)).padStart(limits.signInCodeLength, '0');
}

export function createAuthService({
  config,
  database,
  getCurrentTime,
  logger,
  mailer,
  sessionService,
}: AuthServiceOptions): AuthService {
  const resendLimiter = createRateLimiter(database, RESEND_LIMIT);
  const emailLimiter = createRateLimiter(database, EMAIL_LIMIT);
  const networkLimiter = createRateLimiter(database, NETWORK_LIMIT);

  function hashValues(...values: string[]): string {
    return createSignature(config.AUTH_SECRET, JSON.stringify(values));
  }

  async function sendMail(message: MailMessage): Promise<void> {
    try {
      await mailer.sendMail(message);
    } catch (error) {
      logger.error({ err: error }, 'Sending a sign-in code failed');
      throw isRecipientRejection(error)
        ? new ApiError('email_rejected', 'The SMTP server rejected the address in body.email')
        : new ApiError('mail_unavailable', 'The SMTP server is unreachable or did not accept the message');
    }
  }

  /** Only a message that was sent counts toward the limits. */
  async function sendWithinLimits(
    message: MailMessage,
    emailHash: string,
    networkHash: string,
  ): Promise<void> {
    const refunds: (() => Promise<void>)[] = [];
    try {
      await resendLimiter.consumeUse(emailHash);
      refunds.push(() => resendLimiter.resetUses(emailHash));
      await emailLimiter.consumeUse(emailHash);
      refunds.push(() => emailLimiter.refundUse(emailHash));
      await networkLimiter.consumeUse(networkHash);
      refunds.push(() => networkLimiter.refundUse(networkHash));
      await sendMail(message);
    } catch (error) {
      await Promise.all(refunds.map((refund) => refund()));
      throw error;
    }
  }

  return {
    async requestCode({ email, language = 'en' }, ipAddress) {
      const code = generateCode();
      const emailHash = hashValues(email);
      const message = { to: email, ...createCodeEmail(code, language) };
      await sendWithinLimits(message, emailHash, hashValues(getClientNetwork(ipAddress)));

      // Saved last, so that a failed send neither replaces a delivered code nor grants more attempts.
      await saveCode(database, { emailHash, codeHash: hashValues(email, code) }, getCurrentTime());
      return { resendAfterSeconds: RESEND_LIMIT.windowSeconds, expiresAfterSeconds: CODE_LIFETIME_SECONDS };
    },

    async verifyCode({ email, code, language }) {
      const now = getCurrentTime();
      const emailHash = hashValues(email);
      await redeemCode(database, { emailHash, codeHash: hashValues(email, code) }, now);
      // Only the mailbox's owner gets here, and their second device needs a new code. EMAIL_LIMIT still applies.
      await resendLimiter.resetUses(emailHash);

      const user = await findOrCreateUser(database, { email, uiLanguage: language, createdAt: now });
      return { token: await sessionService.createSession(user.id), user: toUser(user) };
    },
  };
}
