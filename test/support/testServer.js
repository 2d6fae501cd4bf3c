const { execFileSync, spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { createInterface } = require('node:readline');

const projectRoot = path.resolve(__dirname, '../..');
const serverBinary = path.join(projectRoot, '.cache/dev-server');

function buildTestServer() {
  execFileSync('go', ['build', '-o', serverBinary, './dev'], {
    cwd: path.join(projectRoot, 'server'),
    stdio: 'inherit',
  });
}

/** Starts the built development server on a free loopback port. By default it creates and drops its own database. */
async function startTestServer({ args = ['-temporary'], env = {} } = {}) {
  const serverProcess = spawn(serverBinary, args, { env: { ...process.env, LISTEN_ADDRESS: '127.0.0.1:0', ...env } });
  const exited = once(serverProcess, 'close');
  let lastLogLine = '';
  createInterface(serverProcess.stderr).on('line', line => (lastLogLine = line));

  const serverUrl = await new Promise((resolve, reject) => {
    createInterface(serverProcess.stdout).on('line', line => {
      const [, url] = /^Sheaf server: (\S+)/.exec(line) ?? [];
      if (url) resolve(url);
    });
    exited.then(([exitCode]) => reject(new Error(`The server exited with code ${exitCode}: ${lastLogLine}`)), reject);
  });

  async function stop(signal = 'SIGTERM') {
    serverProcess.kill(signal);
    await exited;
  }
  return { serverUrl, processId: serverProcess.pid, stop };
}

module.exports = { buildTestServer, startTestServer };
