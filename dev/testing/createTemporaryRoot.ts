import {mkdtempSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** Jest's global setup: creates the directory that holds every test's books. */
export default function createTemporaryRoot(): void {
  process.env.TEST_ROOT_DIRECTORY = mkdtempSync(join(tmpdir(), 'ledgerwren-tests-'));
}
