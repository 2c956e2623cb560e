import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { LOOPBACK } from '../../dev/free-port';

/** A real SMTP server on this machine, which keeps what it accepts. */
export async function startSmtp({
  port = 0,
  ...options
}: SMTPServerOptions & { port?: number } = {}) {
  const received = [];
  const smtp = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        received.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
        done();
      }, done);
    },
    ...options,
  });
  // A sender that is killed resets its connection.
  smtp.on('error', () => {});
  const listener = smtp.listen(port, LOOPBACK);
  await once(listener, 'listening');
  return {
    received,
    url: `smtp://${LOOPBACK}:${listener.address().port}`,
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
