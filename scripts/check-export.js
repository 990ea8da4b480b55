/** `npm run export:check`: builds the iOS and Android bundles and fails if one has a dev/ file. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { ROOT_DIRECTORY } = require('./server');

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE = /^\/?(dev|src\/testing)\//;

function readBundledSources(platform) {
  const directory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  const sourceMapName = fs.readdirSync(directory).find((name) => name.endsWith('.map'));
  return JSON.parse(fs.readFileSync(path.join(directory, sourceMapName), 'utf8')).sources;
}

execFileSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export',
    '--source-maps',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    // The Hermes compiler has no Linux build for Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ],
  {
    cwd: ROOT_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: 'https://dinewick.example.com', ...process.env },
    stdio: 'inherit',
  },
);

for (const platform of PLATFORMS) {
  const sources = readBundledSources(platform);
  if (!sources.some((source) => /^\/?src\/App\.jsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/App.jsx relative to the root`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} source files, none from dev/`);
}
