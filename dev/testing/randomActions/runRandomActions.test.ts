import {createTestBooks} from '../testBooks';
import {runRandomActions} from './runRandomActions';

test('the books stay whole after each of a random sequence of user actions', async () => {
  await expect(runRandomActions(createTestBooks, {seed: 1, numRuns: 3})).resolves.toBeUndefined();
});
