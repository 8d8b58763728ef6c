// Runs the bundled GGUF file in llama.node.
import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {
  MODEL_PATH,
  createNodeLocalModel,
  loadNodeRuntime,
} from '../../../../dev/platform/node/nodeLocalModel';
import manifest from '../../../assets/model/manifest.json';
import type {ModelCategory} from '../../../platform/localModel';
import {TimeoutError} from '../../../utils/withTimeout';
import {DEFAULT_CATEGORIES} from '../../setup/defaultCategories';
import {AUTO_APPLY_CONFIDENCE} from '../../transactions/transactionRecord';
import {LOAD_TIMEOUT_MS, createLocalModel} from './createLocalModel';
import {EMBEDDING_TIMEOUT_MS} from './encoder';

const runtime = loadNodeRuntime(MODEL_PATH);
const model = createLocalModel(() => runtime);
const CATEGORIES: ModelCategory[] = DEFAULT_CATEGORIES.map(({key, name}, id) => ({
  id,
  key,
  name,
  confirmedPayees: [],
}));

function changeCategory(key: string, changes: Partial<ModelCategory>) {
  return CATEGORIES.map(category => (category.key === key ? {...category, ...changes} : category));
}

function addCategory(name: string, confirmedPayees: string[] = []) {
  return [...CATEGORIES, {id: 100, key: null, name, confirmedPayees}];
}

async function classify(payee: string, categories = CATEGORIES, direction?: 'in' | 'out') {
  const result = await model.classify(payee, categories, direction);
  return {...result, name: categories.find(({id}) => id === result.categoryId).name};
}

test('the manifest describes the bundled file', () => {
  const bytes = readFileSync(MODEL_PATH);

  expect(createHash('sha256').update(bytes).digest('hex')).toMatch(
    new RegExp(`^${manifest.version}`),
  );
  expect(bytes.length).toBe(manifest.byteCount);
  expect(bytes.length).toBeLessThanOrEqual(15_000_000);
});

test('the runtime gives a text the same embedding twice in a row', async () => {
  const {embed} = await runtime;

  expect(await embed('shell')).toEqual(await embed('shell'));
});

describe('classify', () => {
  test.each([
    ['SHELL 0412 LEEDS', 'Vehicle'],
    ['CARD PAYMENT TO SCREWFIX DIRECT ON 12 MAR', 'Stock and materials'],
    ['PAYPAL *DROPBOX 4029357733', 'Software'],
    ['TIM HORTONS #2207', 'Meals'],
    ['GOOGLE *ADS8841', 'Advertising'],
    ['DD HISCOX 44712', 'Insurance'],
    ['VODAFONE LTD', 'Phone and internet'],
    ['STARBUCKS STORE 1234 SEATTLE WA', 'Meals'],
  ])('is confident that the known business in %p is %s', async (payee, name) => {
    const result = await classify(payee);

    expect(result.name).toBe(name);
    expect(result.confidence).toBeGreaterThanOrEqual(AUTO_APPLY_CONFIDENCE);
  });

  test.each([
    ['ZORVANE TRATTORIA', 'Meals'],
    ['QUELLIX RESTAURA', 'Meals'],
    ['BRANDLEY SOLICITORS', 'Professional fees'],
    ['WHITBYTYRES', 'Vehicle'],
  ])('reads the trade of the unknown business %p as %s', async (payee, name) => {
    expect((await classify(payee)).name).toBe(name);
  });

  test('reads a bare service charge as a bank fee', async () => {
    expect((await classify('SERVICE CHARGE')).name).toBe('Bank fees');
  });

  test('names the known business that decided', async () => {
    expect((await classify('POS Home Depot #7013')).influences).toEqual([
      '“Home Depot” is a known business: hardware store.',
    ]);
  });

  test('names the word that decided', async () => {
    expect((await classify('Smith Taxis')).influences).toEqual(['“Taxis” points to Travel.']);
  });

  test('is unsure of a name that says nothing', async () => {
    expect((await classify('JKW GROUP')).confidence).toBeLessThan(0.5);
  });

  test('lists alternatives in falling confidence', async () => {
    const {confidence, alternatives} = await classify('JKW GROUP');

    const confidences = [confidence, ...alternatives.map(alternative => alternative.confidence)];
    expect(confidences).toHaveLength(4);
    expect(confidences).toEqual([...confidences].sort((left, right) => right - left));
  });

  test('has no suggestion for a payee without words', async () => {
    expect(await model.classify('40318265 / 0042', CATEGORIES)).toBeNull();
  });

  test.each(['x '.repeat(5000), '東京'.repeat(500), 'ﷺ'.repeat(300)])(
    'accepts a text longer than its context (%#)',
    async payee => {
      expect((await classify(payee)).confidence).toBeLessThan(AUTO_APPLY_CONFIDENCE);
    },
  );

  test('proposes Sales for money in from an unknown name, for the user to confirm', async () => {
    const result = await classify('J WHITFIELD', CATEGORIES, 'in');

    expect(result.name).toBe('Sales');
    expect(result.confidence).toBeLessThan(AUTO_APPLY_CONFIDENCE);
  });

  test('does not take a bare deposit for a sale without review', async () => {
    expect((await classify('DEPOSIT', CATEGORIES, 'in')).confidence).toBeLessThan(
      AUTO_APPLY_CONFIDENCE,
    );
  });

  test('follows a default category through a rename', async () => {
    expect((await classify('ESSO 1187', changeCategory('vehicle', {name: 'Van costs'}))).name).toBe(
      'Van costs',
    );
  });

  test('does not pass the confidence of an archived category on to another', async () => {
    const categories = CATEGORIES.filter(({key}) => key !== 'vehicle');

    expect((await classify('ESSO 1187', categories)).confidence).toBeLessThan(0.2);
  });

  test.each([
    ['Fuel', 'ESSO 1187', 'Fuel'],
    ['Fuel', 'NCP CAR PARK', 'Vehicle'],
    ['Hotels', 'PREMIER INN YORK', 'Hotels'],
    ['Hotels', 'EASYJET', 'Travel'],
    ['Cleaning', 'SPARKLE CLEANERS', 'Cleaning'],
  ])('with a category named %s, files %p under %s', async (categoryName, payee, name) => {
    expect((await classify(payee, addCategory(categoryName))).name).toBe(name);
  });

  test('learns from confirmed payees', async () => {
    const categories = changeCategory('stock', {confirmedPayees: ['Tesco', 'Asda']});

    const result = await classify('WAITROSE 662', categories);

    expect(result.name).toBe('Stock and materials');
    expect(result.influences.at(-1)).toMatch(/^It resembles “(Tesco|Asda)”/);
  });

  test('does not apply a category without review because of one confirmation', async () => {
    const categories = changeCategory('meals', {confirmedPayees: ['Shell']});

    expect((await classify('ESSO 1187', categories)).confidence).toBeLessThan(
      AUTO_APPLY_CONFIDENCE,
    );
  });

  test('does not take two unknown names to resemble each other', async () => {
    const categories = addCategory('Project Q', ['JKW Ltd', 'Smith & Sons', 'Acme Inc']);

    expect((await classify('RBT LTD', categories)).confidence).toBeLessThan(0.5);
  });
});

test('recognises an intent', async () => {
  const scores = await model.recogniseIntent('Who still owes me money?');

  expect(scores[0].intent).toBe('receivables');
  expect(scores.reduce((sum, score) => sum + score.confidence, 0)).toBeCloseTo(1);
});

describe('failures', () => {
  afterEach(() => jest.useRealTimers());

  test('rejects when the file is missing', async () => {
    await expect(createNodeLocalModel(`${MODEL_PATH}.missing`).load()).rejects.toThrow(
      'llama.node exited',
    );
  });

  test('loads again after a failed load', async () => {
    const loadRuntime = jest
      .fn()
      .mockRejectedValueOnce(new Error('Out of memory'))
      .mockReturnValue(runtime);
    const retryingModel = createLocalModel(loadRuntime);
    await retryingModel.load().catch(() => {});

    await expect(retryingModel.load()).resolves.toBeUndefined();
  });

  test.each([
    ['load', () => new Promise<never>(() => {}), LOAD_TIMEOUT_MS],
    ['embedding', async () => ({embed: () => new Promise<never>(() => {})}), EMBEDDING_TIMEOUT_MS],
  ])('rejects when the %s takes too long', async (_, loadRuntime, timeoutMs) => {
    jest.useFakeTimers();
    const result = createLocalModel(loadRuntime)
      .classify('Shell', CATEGORIES)
      .catch(error => error);

    await jest.advanceTimersByTimeAsync(timeoutMs);

    expect(await result).toBeInstanceOf(TimeoutError);
  });
});
