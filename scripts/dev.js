/** `npm run dev`: the API, worker, beat, fake services and Expo, until Ctrl-C. */
const { spawn } = require('node:child_process');
const os = require('node:os');

const { concurrently } = require('concurrently');

const accounts = require('../dev/accounts.json');
const { ROOT_DIRECTORY, buildServerCommand, runPythonModule } = require('./server');

function findLanAddress() {
  return Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

function printInstructions(host) {
  const logins = accounts.map(
    ({ email, password, description }) => `  ${email}  ${password}\n      ${description}`,
  );
  console.log(`
App in a browser:      http://localhost:8081
App on a phone:        scan Expo's QR code below
API and guest pages:   http://${host}:8000
Fake Google and mail:  http://${host}:8025

Test logins:
${logins.join('\n')}
`);
}

const host = process.env.DEV_PUBLIC_HOST ?? findLanAddress() ?? 'localhost';
const env = { DEV_PUBLIC_HOST: host };

runPythonModule(['dev', 'prepare'], env);
printInstructions(host);

const server = concurrently(
  ['fakes', 'api', 'worker', 'beat'].map((step) => buildServerCommand(step, env)),
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);
// Expo owns the terminal, because it prints its QR code and reads keys only there.
const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', 'dev'], {
  cwd: ROOT_DIRECTORY,
  // Lazy chunks outside dev/ are not served.
  env: { ...process.env, EXPO_NO_METRO_LAZY: '1' },
  stdio: 'inherit',
});

expo.on('exit', () => server.commands.forEach((command) => command.kill('SIGINT')));
server.result.catch(() => (process.exitCode = 1)).finally(() => expo.kill());
