// Serves the app to a browser, with reloading. PORT selects another port.
import {spawn} from 'node:child_process';
import {copyPublicFiles} from './copyPublicFiles';
import {EXPO_CLI_PATH, EXPO_ENVIRONMENT} from './expoCli';

const port = process.env.PORT ?? '8081';

copyPublicFiles();
console.log(`Empty books: http://localhost:${port}/`);
console.log(`Demo books:  http://localhost:${port}/?books=demo\n`);

const server = spawn(
  process.execPath,
  [EXPO_CLI_PATH, 'start', 'dev', '--localhost', '--port', port],
  {
    env: EXPO_ENVIRONMENT,
    stdio: 'inherit',
  },
);
server.on('exit', code => process.exit(code ?? 0));
process.on('SIGTERM', () => server.kill());
