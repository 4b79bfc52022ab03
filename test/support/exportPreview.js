// Jest's global set-up for the browser tests: one web export of dev/, unless PREVIEW_URL is set.
const { execFileSync } = require('node:child_process');
const { join } = require('node:path');

module.exports = function exportPreview({ rootDir }) {
  if (process.env.PREVIEW_URL) return;
  const expoCli = require.resolve('expo/bin/cli');
  execFileSync(process.execPath, [expoCli, 'export', '--platform', 'web', '--no-minify'], {
    cwd: join(rootDir, 'dev'),
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  process.env.PREVIEW_DIRECTORY = join(rootDir, 'dev', 'dist');
};
