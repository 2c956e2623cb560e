// The API of `npm run dev`, in a process of its own so that it can restart when its code changes.
import { databaseUrl } from './database';
import { createDevServer } from './dev-server';
import { LOOPBACK } from './free-port';

const [port, publicUrl] = process.argv.slice(2);
const server = await createDevServer(databaseUrl(), { publicUrl });
await server.listen({ host: LOOPBACK, port: Number(port) });
