// Runs one random sequence of user actions for each of many seeds, and reports those that fail.
// Usage: npx tsx dev/checks/checkRandomActions.ts [--first-seed N] [--seeds N] [--shrink]
import {parseArgs} from 'node:util';
import {runRandomActions} from '../testing/randomActions/runRandomActions';
import {createCheckBooks} from './createCheckBooks';

async function checkRandomActions(): Promise<void> {
  const {values} = parseArgs({
    options: {
      'first-seed': {type: 'string', default: '1'},
      seeds: {type: 'string', default: '100'},
      shrink: {type: 'boolean', default: false},
    },
  });
  const firstSeed = Number(values['first-seed']);
  const seedCount = Number(values.seeds);
  // Each set of books adds a listener that removes its directory.
  process.setMaxListeners(0);
  let failureCount = 0;
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    const parameters = {seed, numRuns: 1, endOnFailure: !values.shrink};
    await runRandomActions(createCheckBooks, parameters).catch((error: Error) => {
      failureCount++;
      console.error(`Seed ${seed}: ${error.message}\nCause: ${error.cause}\n`);
    });
  }
  console.log(`${seedCount - failureCount} of ${seedCount} seeds passed.`);
  process.exitCode = failureCount > 0 ? 1 : 0;
}

checkRandomActions();
