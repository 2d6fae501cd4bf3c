const { buildTestServer, startTestServer } = require('../support/testServer');

module.exports = async function startSharedServer() {
  buildTestServer();
  globalThis.sharedServer = await startTestServer();
  process.env.TEST_SERVER_URL = globalThis.sharedServer.serverUrl;
};
