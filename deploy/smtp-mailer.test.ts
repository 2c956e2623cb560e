import { expect, onTestFinished, test } from 'vitest';
import { startSmtp } from '../test/support/smtp';
import { createSmtpMailer } from './smtp-mailer';

const FROM = 'Tessier <time@example.com>';
const MAIL = { to: 'amira@example.com', subject: 'Votre planning a changé', text: 'À demain' };

async function smtpServer(options = {}) {
  const smtp = await startSmtp(options);
  onTestFinished(smtp.close);
  return smtp;
}

const refusing =
  (responseCode: number) =>
  (...args) =>
    args.at(-1)(Object.assign(new Error('No'), { responseCode }));

test('accents, long lines and a line of one dot arrive as written', async () => {
  const smtp = await smtpServer();
  const text = `Chloé 🌙\n.\nhttps://time.example.com/app/invite?code=${'x'.repeat(1200)}\n`;
  await createSmtpMailer(smtp.url, FROM).send({ ...MAIL, text });
  expect(smtp.received).toMatchObject([
    { recipients: [MAIL.to], subject: MAIL.subject, text, from: { value: [{ name: 'Tessier' }] } },
  ]);
});

test('a line break in a subject adds no header and no recipient', async () => {
  const smtp = await smtpServer();
  await createSmtpMailer(smtp.url, FROM).send({ ...MAIL, subject: 'Hi\r\nBcc: eve@example.com' });
  expect(smtp.received).toMatchObject([
    { recipients: [MAIL.to], subject: 'Hi Bcc: eve@example.com' },
  ]);
});

test.each([
  ['is too busy to greet', { onConnect: refusing(421) }, /421/],
  ['limits the rate', { onMailFrom: refusing(451) }, /451/],
  ['knows no such mailbox', { onRcptTo: refusing(550) }, /550/],
  ['never greets', { onConnect() {} }, /Greeting never received|Timeout/],
  ['never confirms the message', { onData: (stream) => stream.resume() }, /Timeout/],
])('sending fails, to be tried again, when the server %s', async (_case, behaviour, reason) => {
  const smtp = await smtpServer(behaviour);
  const mailer = createSmtpMailer(`${smtp.url}?greetingTimeout=2000&socketTimeout=2000`, FROM);
  await expect(mailer.send(MAIL)).rejects.toThrow(reason);
});

test('a password crosses no plain connection unless the address says so', async () => {
  const logins = [];
  const smtp = await smtpServer({
    onAuth: ({ password }, _session, done) => done(null, { user: logins.push(password) }),
  });
  const url = smtp.url.replace('//', '//user:p%40ss@');
  await expect(createSmtpMailer(url, FROM).send(MAIL)).rejects.toThrow(/STARTTLS/);
  expect(logins).toEqual([]);
  await createSmtpMailer(`${url}?requireTLS=false`, FROM).send(MAIL);
  expect(logins).toEqual(['p@ss']);
});
