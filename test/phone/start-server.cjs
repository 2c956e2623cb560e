const { fork } = require('node:child_process');
const path = require('node:path');

/** Jest cannot load the server's ES modules, so the real server runs in a process of its own. */
module.exports = async function startServer() {
  const server = fork(path.join(__dirname, 'server.ts'), { execArgv: ['--import', 'tsx'] });
  globalThis.phoneTestServer = server;
  process.env.TEST_SERVER_URL = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () => reject(new Error('The test server did not start')));
  });
};
