import {rmSync} from 'node:fs';
import {requireValue} from '../../src/utils/collections';

/** Jest's global teardown: removes the directory that `createTemporaryRoot` created. */
export default function removeTemporaryRoot(): void {
  rmSync(requireValue(process.env.TEST_ROOT_DIRECTORY, 'TEST_ROOT_DIRECTORY'), {recursive: true});
}
