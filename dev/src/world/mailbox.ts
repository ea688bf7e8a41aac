import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK, listenOnLoopback } from '../listen';

export interface CaughtMail {
  id: number;
  to: string;
  subject: string;
  text: string;
  /** The six digits of a sign-in mail. */
  code: string | null;
}

export interface Mailbox {
  url: string;
  /** Oldest first. */
  mails: CaughtMail[];
  /** The newest sign-in code sent to an address. */
  codeFor(email: string): string | undefined;
  stop(): Promise<void>;
}

/** An SMTP server that keeps what it is sent. */
export async function startMailbox(onMail?: (mail: CaughtMail) => void): Promise<Mailbox> {
  const mails: CaughtMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const code = /\bcode\b/i.test(subject) ? (/\b\d{6}\b/.exec(text)?.[0] ?? null) : null;
        for (const { address } of envelope.rcptTo) {
          const mail = { id: mails.length, to: address, subject, text, code };
          mails.push(mail);
          onMail?.(mail);
        }
        done();
      }, done);
    },
  });
  const port = await listenOnLoopback(smtp.server);

  return {
    url: `smtp://${LOOPBACK}:${port}`,
    mails,
    codeFor: (email) => mails.findLast(({ to, code }) => to === email && code)?.code ?? undefined,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
