const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { PROJECT_ROOT } = require('./projectFiles');

/** Runs in the project root and returns stdout. Throws for a non-zero exit code. */
function runCommand([command, ...args], environment = {}) {
  return execFileSync(command, args, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** The directory is deleted after the enclosing suite. */
function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'hitotsu-'));
  afterAll(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}

module.exports = { createTemporaryDirectory, runCommand };
