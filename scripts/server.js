/** Runs the server's Python modules for the other scripts and for the end-to-end tests. */
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON = path.join(
  SERVER_DIRECTORY,
  process.platform === 'win32' ? '.venv/Scripts/python.exe' : '.venv/bin/python',
);

/** Runs `python -m` to completion, and exits this process if it fails. */
function runPythonModule(moduleArguments, env = {}) {
  if (!fs.existsSync(PYTHON)) {
    console.error('The server’s packages are missing. Run: poetry -C server install');
    process.exit(1);
  }
  const { status } = spawnSync(PYTHON, ['-m', ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** Returns a `concurrently` command for a long-running `python -m dev` step. */
function buildServerCommand(step, env = {}) {
  return {
    name: step.split(' ')[0],
    command: `"${PYTHON}" -m dev ${step}`,
    cwd: SERVER_DIRECTORY,
    env: { PYTHONUNBUFFERED: '1', ...env },
  };
}

module.exports = { PYTHON, ROOT_DIRECTORY, SERVER_DIRECTORY, buildServerCommand, runPythonModule };
