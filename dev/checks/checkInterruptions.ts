// Kills a process at random moments of import, undo, issue, payment and restore. The books must then
// be exactly as they were before the operation, or exactly as they are after it.
// Usage: npx tsx dev/checks/checkInterruptions.ts [--kills N]
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {cpSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {isDeepStrictEqual, parseArgs} from 'node:util';
import {buildSync} from 'esbuild';
import {VAT_REGISTERED_BUSINESS} from '../demo/businessSetups';
import {addSampleRecords} from '../testing/addSampleRecords';
import {assertBooksWhole} from '../testing/recordInvariants';
import {dumpBooks, exportBytes} from '../testing/testBackups';
import {createTestDraft, issueTestDocument} from '../testing/testInvoices';
import {createCheckBooks} from './createCheckBooks';
import {
  BACKUP_PATH,
  OPERATIONS,
  OperationRequest,
  ROW_COUNT,
  openBooksIn,
} from './interruptions/operations';

/** A bundle starts several times faster than the TypeScript sources. */
const CHILD_PATH = '.cache/interruptedChild.js';
/** Delays reach past the operation's duration, so that some kills follow its commit. */
const MAX_DELAY_RATIO = 1.3;

/** Creates the books that every child process starts from a copy of. */
async function createTemplate(): Promise<Omit<OperationRequest, 'name'>> {
  const books = await createCheckBooks(VAT_REGISTERED_BUSINESS);
  await addSampleRecords(books, ROW_COUNT);
  await books.files.write(BACKUP_PATH, await exportBytes(books));
  const unpaidInvoiceId = (await issueTestDocument(books)).id;
  const draftId = (await createTestDraft(books)).id;
  await books.database.close();
  return {rootDirectory: books.rootDirectory, unpaidInvoiceId, draftId};
}

/** Kills the child `delayMs` into the operation, or after it on null. Returns the time it ran. */
async function runAndKill(request: OperationRequest, delayMs: number | null): Promise<number> {
  const child = fork(CHILD_PATH, {execArgv: []});
  const exit = once(child, 'exit');
  child.send(request);
  await Promise.race([once(child, 'message'), exit]);
  const startMs = performance.now();
  await Promise.race([delayMs === null ? once(child, 'message') : setTimeout(delayMs), exit]);
  const durationMs = performance.now() - startMs;
  child.kill('SIGKILL');
  const [exitCode, signal] = await exit;
  if (signal !== 'SIGKILL') {
    throw new Error(`The child process of ${request.name} exited with code ${exitCode}`);
  }
  return durationMs;
}

async function dumpWholeBooks(rootDirectory: string): Promise<object> {
  const books = await openBooksIn(rootDirectory);
  await assertBooksWhole(books.database);
  return dumpBooks(books).finally(books.database.close);
}

/** Interrupts the operation on a copy of the books of `request`, and returns what it leaves. */
async function interruptCopy(
  request: OperationRequest,
  delayMs: number | null,
): Promise<{dump: object; durationMs: number}> {
  const rootDirectory = `${request.rootDirectory}-copy`;
  cpSync(request.rootDirectory, rootDirectory, {recursive: true});
  try {
    const durationMs = await runAndKill({...request, rootDirectory}, delayMs);
    return {dump: await dumpWholeBooks(rootDirectory), durationMs};
  } finally {
    rmSync(rootDirectory, {recursive: true});
  }
}

async function checkOperation(request: OperationRequest, killCount: number): Promise<void> {
  const dumpBefore = await dumpWholeBooks(request.rootDirectory);
  const {dump: dumpAfter, durationMs} = await interruptCopy(request, null);
  let completedCount = 0;
  for (let index = 0; index < killCount; index++) {
    const delayMs = Math.random() * durationMs * MAX_DELAY_RATIO;
    const {dump} = await interruptCopy(request, delayMs);
    if (isDeepStrictEqual(dump, dumpAfter)) {
      completedCount++;
    } else if (!isDeepStrictEqual(dump, dumpBefore)) {
      throw new Error(`A kill ${delayMs} ms into ${request.name} left a part of its changes`);
    }
  }
  console.log(
    `${request.name}: ${killCount} kills, ${killCount - completedCount} left the books as before and ${completedCount} as after`,
  );
}

async function checkInterruptions(): Promise<void> {
  const {values} = parseArgs({options: {kills: {type: 'string', default: '200'}}});
  buildSync({
    entryPoints: [join(__dirname, 'interruptions/childProcess.ts')],
    bundle: true,
    platform: 'node',
    external: ['libsql'],
    outfile: CHILD_PATH,
  });
  const template = await createTemplate();
  const names = Object.keys(OPERATIONS) as OperationRequest['name'][];
  for (const name of names) {
    await checkOperation({...template, name}, Math.ceil(Number(values.kills) / names.length));
  }
}

checkInterruptions();
