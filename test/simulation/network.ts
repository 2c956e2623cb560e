import { ApiError } from '@timesheet/core/api/error';
import type { Stage } from './simulate';

const FATES = {
  delivered: 70,
  'lost request': 5,
  'lost answer': 6,
  'duplicated request': 5,
  'request arriving after its time-out': 4,
  '500 after the commit': 2,
  '502 from a proxy': 3,
  '429': 1,
  'Wi-Fi sign-in page': 4,
};

/** Unlike a real `Response`, it is read without a turn of the event loop, which keeps runs repeatable. */
const answer = (status: number, body: string) =>
  ({ status, ok: status < 300, json: async () => JSON.parse(body) }) as Response;
const refusal = (error: ApiError) => answer(error.status, JSON.stringify(error.toBody()));

/** Holds every request and answer until `advance` moves one on, in any order and with any fate. */
export function createNetwork({ server, dice, count }: Stage) {
  const underWay: (() => unknown)[] = [];
  let isHealed = false;

  async function serve(url: string, { method, headers, body }) {
    const response = await server.app.inject({ url, method, headers, body });
    if (response.statusCode >= 500) throw new Error(`The server failed on ${url} ${body}`);
    count('requests served');
    return answer(response.statusCode, response.body);
  }

  async function carry(request: () => Promise<Response>): Promise<Response | null> {
    const fate = isHealed ? 'delivered' : dice.weighted(FATES);
    if (fate === 'delivered') return request();
    count(fate);
    switch (fate) {
      case 'lost request':
        return null;
      case 'lost answer':
        return request().then(() => null);
      case 'duplicated request':
        underWay.push(request);
        return request();
      case 'request arriving after its time-out':
        underWay.push(request);
        return null;
      case '500 after the commit':
        return request().then(() => refusal(new ApiError('internal')));
      case '502 from a proxy':
        return answer(502, '<html>Bad gateway</html>');
      case '429':
        return refusal(new ApiError('rate_limited'));
      case 'Wi-Fi sign-in page':
        return answer(200, '<html>Accept our terms to go online</html>');
    }
  }

  return {
    fetch: (url: string, init) =>
      new Promise<Response>((resolve, reject) => {
        underWay.push(async () => {
          const response = await carry(() => serve(url, init));
          underWay.push(() => (response ? resolve(response) : reject(new TypeError('Timed out'))));
        });
      }),
    /** For word between two tabs, which is also late at times. */
    delay: (delivery: () => void) => void underWay.push(delivery),
    advance: async () => dice.take(underWay)?.(),
    isIdle: () => underWay.length === 0,
    heal: () => void (isHealed = true),
  };
}

export type Network = ReturnType<typeof createNetwork>;
