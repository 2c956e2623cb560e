import { accountRoutes } from '@timesheet/core/api/accounts';
import { ROLES } from '@timesheet/core/roles';
import type { Server } from '@timesheet/server/server';
import { emailOf, FACES, PASSWORD } from '../demo/cast';
import type { Mailbox } from '../mailbox';
import { renderDevPage } from './render-dev-page';

export function serveDevPage(server: Server, mailbox: Mailbox, demoId: string): void {
  server.get('/dev', (_request, reply) => {
    // The app's policy would block this page's inline styles.
    reply.raw.removeHeader('content-security-policy');
    return reply.type('text/html; charset=utf-8').send(renderDevPage(mailbox.messages));
  });

  for (const role of ROLES) {
    server.get(`/dev/as/${role}`, async (request, reply) => {
      const answer = await server.inject({
        method: accountRoutes.signIn.method,
        url: accountRoutes.signIn.path,
        headers: { 'user-agent': request.headers['user-agent'] },
        body: { email: emailOf(FACES[role]), password: PASSWORD, companyId: demoId },
      });
      const cookie = answer.headers['set-cookie'];
      if (cookie) return reply.header('set-cookie', cookie).redirect('/app');
      const { message } = answer.json<{ message: string }>();
      return reply
        .code(answer.statusCode)
        .send(`${message} This demo account was changed; "npm run dev -- --reset" starts afresh.`);
    });
  }

  server.get('/dev/as/newcomer', (_request, reply) =>
    reply.clearCookie('session').redirect('/app/sign-up'),
  );
}
