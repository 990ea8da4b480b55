/** Starts a private server stack on free ports and serves the dev entry's browser build. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const net = require('node:net');
const path = require('node:path');

const { expect } = require('@playwright/test');
const { concurrently } = require('concurrently');

const {
  PYTHON,
  ROOT_DIRECTORY,
  buildServerCommand,
  runPythonModule,
} = require('../../scripts/server');

const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
const BUILD_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
const STARTUP_TIMEOUT_MS = 120_000;

async function findFreePorts(count) {
  const servers = Array.from({ length: count }, () => net.createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => new Promise((done) => server.on('listening', done))));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => new Promise((done) => server.close(done))));
  return ports;
}

function exportBrowserBuild() {
  const cli = require.resolve('expo/bin/cli');
  execFileSync(process.execPath, [cli, 'export', '--no-minify', '--platform', 'web'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: '' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

async function waitUntilServing(url) {
  await expect(async () => expect((await fetch(url)).ok).toBe(true)).toPass({
    timeout: STARTUP_TIMEOUT_MS,
  });
}

module.exports = async function startStack(config) {
  if (!process.env.E2E_SKIP_BUILD) exportBrowserBuild();

  const [appPort, apiPort, fakesPort, smtpPort] = await findFreePorts(4);
  const env = {
    DEV_DATABASE_SUFFIX: `_e2e_${process.pid}`,
    DEV_PUBLIC_HOST: '127.0.0.1',
    DEV_API_PORT: String(apiPort),
    DEV_FAKES_PORT: String(fakesPort),
    DEV_SMTP_PORT: String(smtpPort),
    // Every test adds locations, and each is polled every few seconds.
    GOOGLE_REQUESTS_PER_MINUTE: '100000',
  };
  runPythonModule(['dev', 'prepare'], env);

  const { outputDir } = config.projects[0];
  fs.mkdirSync(outputDir, { recursive: true });
  const stack = concurrently(
    [
      ...['fakes', 'api --e2e', 'worker', 'beat'].map((step) => buildServerCommand(step, env)),
      {
        name: 'app',
        command: `"${PYTHON}" -m http.server --bind 127.0.0.1 ${appPort}`,
        cwd: BUILD_DIRECTORY,
      },
    ],
    { outputStream: fs.createWriteStream(path.join(outputDir, 'server.log')) },
  );
  const stackExit = Promise.allSettled([stack.result]);

  process.env.E2E_APP_URL = `http://127.0.0.1:${appPort}`;
  process.env.E2E_API_URL = `http://127.0.0.1:${apiPort}`;
  process.env.E2E_FAKES_URL = `http://127.0.0.1:${fakesPort}`;
  await waitUntilServing(process.env.E2E_APP_URL);
  await waitUntilServing(`${process.env.E2E_API_URL}/health`);
  await waitUntilServing(`${process.env.E2E_FAKES_URL}/control/health`);

  return async function stopStack() {
    stack.commands.forEach((command) => command.kill('SIGKILL'));
    await stackExit;
    runPythonModule(['dev', 'reset'], env);
  };
};
