import { expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/server';

const { app } = await startTestServer();

test.each(['/health', '/users', '/nowhere'])(
  'the answer to %s carries the security headers',
  async (url) => {
    const { headers } = await app.inject({ url });
    expect(headers).toMatchObject({
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
    expect(headers).not.toHaveProperty('access-control-allow-origin');
    const policy = headers['content-security-policy'];
    expect(policy.split(';')).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        "script-src 'self'",
        "base-uri 'none'",
        "frame-ancestors 'none'",
      ]),
    );
    expect(policy).not.toMatch(/unsafe-|\*|https?:/);
  },
);
