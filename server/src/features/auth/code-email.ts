import type { Language } from '../../http/common-schemas.js';
import type { MailMessage } from '../../integrations/mailer.js';
import { CODE_LIFETIME_SECONDS } from './code-store.js';

const lifetimeMinutes = CODE_LIFETIME_SECONDS / 60;

const stringsByLanguage = {
  en: {
    subject: 'is your Tonelark code',
    introduction: 'Enter this code in Tonelark to sign in:',
    expiry: `It works once and expires in ${lifetimeMinutes} minutes.`,
    footer: 'If you didn’t ask for it, you can ignore this email.',
  },
  es: {
    subject: 'es tu código de Tonelark',
    introduction: 'Escribe este código en Tonelark para iniciar sesión:',
    expiry: `Sirve una sola vez y caduca en ${lifetimeMinutes} minutos.`,
    footer: 'Si no lo has pedido, puedes ignorar este correo.',
  },
};

/** The subject starts with `code`, so that a notification shows it and the keyboard can offer it. */
export function createCodeEmail(code: string, language: Language): Omit<MailMessage, 'to'> {
  const { subject, introduction, expiry, footer } = stringsByLanguage[language];
  return {
    subject: `${code} ${subject}`,
    text: `${introduction}\n\n${code}\n\n${expiry}\n${footer}\n`,
    html: `<!doctype html>
<html lang="${language}">
  <body style="margin:0;padding:24px;background:#F6F3F4;color:#141214;font:16px/24px system-ui,sans-serif">
    <div style="max-width:420px;margin:auto;padding:32px;border-radius:20px;background:#FFFFFF">
      <p style="margin:0;color:#B8261C;font-size:20px;font-weight:800">Tonelark</p>
      <p>${introduction}</p>
      <p style="font-size:36px;font-weight:700;letter-spacing:8px;margin:24px 0">${code}</p>
      <p>${expiry}</p>
      <p style="margin:0;color:#67636A;font-size:13px">${footer}</p>
    </div>
  </body>
</html>`,
  };
}
