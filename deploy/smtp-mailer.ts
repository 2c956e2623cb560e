import type { Mailer } from '@timesheet/server/ports/mailer';
import { createTransport } from 'nodemailer';

/** Options in the address's query, such as `?requireTLS=false`, override those given here. */
export function createSmtpMailer(url: string, from: string): Mailer {
  const { password, searchParams } = new URL(url);
  const defaults = Object.entries({
    // Otherwise a password goes in the clear to a server that offers no STARTTLS.
    requireTLS: password !== '',
    connectionTimeout: 15_000,
    greetingTimeout: 30_000,
    socketTimeout: 60_000,
  }).filter(([name]) => !searchParams.has(name));
  const transport = createTransport({ url, ...Object.fromEntries(defaults) });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({
        from,
        to: { name: '', address: to },
        subject,
        text,
        headers: { 'auto-submitted': 'auto-generated' },
      });
    },
  };
}
