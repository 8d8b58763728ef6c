// Builds the preview once and serves it on PORT, for the browser tests.
import {execFileSync} from 'node:child_process';
import {createServer} from 'node:http';
import serveStatic from 'serve-handler';
import {copyPublicFiles} from './copyPublicFiles';
import {EXPO_CLI_PATH, EXPO_ENVIRONMENT} from './expoCli';

copyPublicFiles();
execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify'], {
  cwd: 'dev',
  env: EXPO_ENVIRONMENT,
  stdio: 'inherit',
});
createServer((request, response) => serveStatic(request, response, {public: 'dev/dist'})).listen(
  Number(process.env.PORT),
  'localhost',
);
