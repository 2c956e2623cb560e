const { once } = require('node:events');

module.exports = async function stopServer() {
  globalThis.phoneTestServer.disconnect();
  await once(globalThis.phoneTestServer, 'exit');
};
