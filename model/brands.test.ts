import {createNodeLocalModel} from '../dev/platform/node/nodeLocalModel';
import {DEFAULT_CATEGORIES} from '../src/services/setup/defaultCategories';
import {addDescriptorNoise, readNeutralWords} from './data/descriptors';
import {readKinds} from './data/vocabulary';
import {createRandom, pickItem} from './training/random';

const SAMPLE_COUNT = 600;

test('the bundled model files 95% of the vocabulary’s brands correctly under descriptor noise', async () => {
  const model = createNodeLocalModel();
  const categories = DEFAULT_CATEGORIES.map(({key, name}, id) => ({
    id,
    key,
    name,
    confirmedPayees: [],
  }));
  const brands = readKinds().flatMap(({names, categoryKey}) =>
    names.map(name => ({name, categoryKey})),
  );
  const neutralWords = readNeutralWords();
  const random = createRandom(4711);

  let correctCount = 0;
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const {name, categoryKey} = pickItem(random, brands);
    const result = await model.classify(addDescriptorNoise(random, neutralWords, name), categories);
    correctCount += Number(categories[result?.categoryId]?.key === categoryKey);
  }

  expect(correctCount / SAMPLE_COUNT).toBeGreaterThanOrEqual(0.95);
});
