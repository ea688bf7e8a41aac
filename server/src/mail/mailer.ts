import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** Someone is waiting for a sign-in code, so a stalled mail server must fail within seconds. */
export function createSmtpMailer(url: string, from: string, timeoutMs = 8000): Mailer {
  const address = new URL(url);
  for (const limit of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!address.searchParams.has(limit)) address.searchParams.set(limit, String(timeoutMs));
  }
  const transport = createTransport(address.href);
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
