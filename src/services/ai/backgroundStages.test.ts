import {eq} from 'drizzle-orm';
import {UNKNOWN_CATEGORY_ID} from '../../../dev/platform/fakeLocalModel';
import {TEST_PROVIDER} from '../../../dev/platform/fakeRemoteCategoriser';
import {createTestAiCapabilities} from '../../../dev/platform/test/aiCapabilities';
import {TEST_TODAY, addTestTransaction, createTestBooks} from '../../../dev/testing/testBooks';
import {readAllTransactions} from '../../../dev/testing/testTransactions';
import {categories} from '../../database/schema';
import {setLockDate} from '../settings/lockDate';
import {categoriseTransactions} from '../transactions/bulkActions';
import {IDLE_STAGE_STATE, createBackgroundStages} from './backgroundStages';
import {clearProviderKey, loadRemoteAiSettings, saveRemoteAiSettings} from './providerKey';
import {MAX_REQUESTS_PER_RUN} from './remoteStage';
import {loadModelCategories} from './suggestWithModel';

/** Returns distinct payees that share no word. */
function createPayees(count: number) {
  return Array.from(
    {length: count},
    (_, index) => `Zor${String.fromCharCode(97 + (index % 26), 97 + Math.floor(index / 26))}`,
  );
}

async function setUp(payees = ['Zorvane'], confidence = 0.9) {
  const books = await createTestBooks();
  const platform = {...createTestAiCapabilities(), clock: books.clock};
  platform.localModel.answer = {categoryKey: 'meals', confidence};
  for (const [index, payee] of payees.entries()) {
    await addTestTransaction(books, {payee, amount: 1000 + index});
  }
  const states = [IDLE_STAGE_STATE];
  const onBooksChange = jest.fn();
  const startStages = () =>
    createBackgroundStages(books.database, platform, {
      onStateChange: state => states.push(state),
      onBooksChange,
    });
  const readRecords = () => readAllTransactions(books);
  return {
    ...books,
    ...platform,
    states,
    onBooksChange,
    startStages,
    stages: startStages(),
    readRecords,
  };
}

async function setUpRemote(payees = ['Zorvane'], confidence = 0.3) {
  const context = await setUp(payees, confidence);
  await saveRemoteAiSettings(context.database, context.keyStore, {
    isEnabled: true,
    provider: TEST_PROVIDER,
  });
  return context;
}

/** Runs `operation` while the model works on its first payee. */
function interruptModel({localModel}, operation: () => Promise<unknown>) {
  const {classify} = localModel;
  localModel.classify = async (...parameters) => {
    localModel.classify = classify;
    await operation();
    return classify(...parameters);
  };
}

describe('local stage', () => {
  test.each([
    [0.85, 'suggested'],
    [0.84, 'uncategorised'],
  ])('stores a suggestion of confidence %p with the status %s', async (confidence, status) => {
    const {stages, readRecords, categoryIds} = await setUp(['Zorvane'], confidence);

    await stages.requestRun();

    const suggestion = {categoryId: categoryIds.meals, source: 'localAi', confidence};
    expect(await readRecords()).toMatchObject([{status, suggestion}]);
  });

  test('asks once for each distinct payee', async () => {
    const {stages, localModel, readRecords} = await setUp([
      'ZORVANE 1041',
      'Zorvane 2207',
      'Quellix',
    ]);

    await Promise.all([stages.requestRun(), stages.requestRun()]);

    expect(localModel.classifiedPayees).toHaveLength(2);
    expect((await readRecords()).map(record => record.status)).toEqual(Array(3).fill('suggested'));
  });

  test('discards an unknown category id, and does not ask again', async () => {
    const {stages, localModel, readRecords, onBooksChange} = await setUp();
    localModel.answer = {categoryId: UNKNOWN_CATEGORY_ID, confidence: 0.99};

    await stages.requestRun();
    await stages.requestRun();

    expect(await readRecords()).toMatchObject([{status: 'uncategorised', suggestion: null}]);
    expect(localModel.classifiedPayees).toHaveLength(1);
    expect(onBooksChange).not.toHaveBeenCalled();
  });

  test('does not apply an expense category to money in', async () => {
    const context = await setUp([]);
    await addTestTransaction(context, {direction: 'in'});

    await context.stages.requestRun();

    expect(await context.readRecords()).toMatchObject([
      {status: 'uncategorised', suggestion: {source: 'localAi'}},
    ]);
  });

  test('keeps a choice that the user makes while the model works', async () => {
    const context = await setUp();
    const {database, categoryIds} = context;
    interruptModel(context, () =>
      categoriseTransactions(database, {ids: [1], categoryId: categoryIds.rent}),
    );

    await context.stages.requestRun();

    expect(await context.readRecords()).toMatchObject([
      {status: 'confirmed', categoryId: categoryIds.rent},
    ]);
  });

  test('does not use a category that is archived while the model works', async () => {
    const context = await setUp();
    interruptModel(context, () =>
      context.database.write(({db}) =>
        db.update(categories).set({archived: true}).where(eq(categories.key, 'meals')),
      ),
    );

    await context.stages.requestRun();

    expect(await context.readRecords()).toMatchObject([{suggestion: null}]);
  });

  test('skips a locked period', async () => {
    const {stages, database, localModel} = await setUp();
    await setLockDate(database, TEST_TODAY);

    await stages.requestRun();

    expect(localModel.classifiedPayees).toEqual([]);
  });

  test('leaves payees in the inbox while the model fails, and catches up afterwards', async () => {
    const {stages, localModel, readRecords, states} = await setUp();
    const {answer} = localModel;
    localModel.answer = new Error('The model file is missing');

    await stages.requestRun();
    expect(states.at(-1).hasModelFailed).toBe(true);
    expect(await readRecords()).toMatchObject([{status: 'uncategorised'}]);

    localModel.answer = answer;
    await stages.requestRun();
    expect(states.at(-1).hasModelFailed).toBe(false);
    expect(await readRecords()).toMatchObject([{status: 'suggested'}]);
  });

  test('resumes after a restart without repeating a payee', async () => {
    const context = await setUp(createPayees(60));
    interruptModel(context, async () => context.stages.stop());
    await context.stages.requestRun();

    await context.startStages().requestRun();

    expect(context.localModel.classifiedPayees).toHaveLength(60);
    expect(context.states.flatMap(state => state.progress.localAi ?? [])).toEqual([
      {completedCount: 0, totalCount: 60},
      {completedCount: 0, totalCount: 10},
    ]);
  });

  test('gives the model the payees that the user has confirmed', async () => {
    const context = await setUp([]);
    await addTestTransaction(context, {payee: 'Quellix', categoryId: context.categoryIds.stock});

    const modelCategories = await context.database.read(loadModelCategories);

    expect(modelCategories.find(({key}) => key === 'stock').confirmedPayees).toEqual(['Quellix']);
  });
});

describe('remote stage', () => {
  test('replaces a weak local suggestion', async () => {
    const {stages, readRecords, categoryIds} = await setUpRemote();

    await stages.requestRun();

    const suggestion = {source: 'remoteAi', categoryId: categoryIds.office, confidence: 0.7};
    expect(await readRecords()).toMatchObject([{status: 'uncategorised', suggestion}]);
  });

  test.each([
    [
      'it is off',
      ({database, keyStore}) =>
        saveRemoteAiSettings(database, keyStore, {isEnabled: false, provider: TEST_PROVIDER}),
    ],
    ['no key is stored', ({keyStore}) => clearProviderKey(keyStore)],
    ['the device is offline', ({network}) => network.setOnline(false)],
    [
      'the local confidence is 0.5',
      ({localModel}) => (localModel.answer = {categoryKey: 'meals', confidence: 0.5}),
    ],
    ['the local model has failed', ({localModel}) => (localModel.answer = new Error('No model'))],
  ])('sends nothing when %s', async (_, change) => {
    const context = await setUpRemote();
    await change(context);

    await context.stages.requestRun();

    expect(context.remoteCategoriser.requests).toEqual([]);
  });

  test('is off for books that had it on, until a key is stored', async () => {
    const {database} = await setUpRemote();
    const newPhone = createTestAiCapabilities();

    expect(await loadRemoteAiSettings(database, newPhone.keyStore)).toEqual({
      isEnabled: false,
      provider: null,
    });
  });

  test('reuses an answer for the same payee after a restart', async () => {
    const context = await setUpRemote();
    await context.stages.requestRun();
    await addTestTransaction(context, {payee: 'ZORVANE 88120', amount: 77});

    await context.startStages().requestRun();

    expect(context.remoteCategoriser.requests).toHaveLength(1);
    expect((await context.readRecords())[1].suggestion.source).toBe('remoteAi');
  });

  test.each([null, {categoryName: 'Yachts', confidence: 1}, 'timeout'] as const)(
    'leaves the item in the inbox for the result %p, and does not ask again at once',
    async result => {
      const {stages, remoteCategoriser, readRecords} = await setUpRemote();
      remoteCategoriser.result = result;

      await stages.requestRun();
      await stages.requestRun();

      expect(remoteCategoriser.requests).toHaveLength(1);
      expect(await readRecords()).toMatchObject([
        {status: 'uncategorised', suggestion: {source: 'localAi'}},
      ]);
    },
  );

  test.each(['unauthorised', 'rateLimited'] as const)(
    'stops at the first %s reply',
    async result => {
      const {stages, remoteCategoriser, states} = await setUpRemote(createPayees(3));
      remoteCategoriser.result = result;

      await stages.requestRun();

      expect(remoteCategoriser.requests).toHaveLength(1);
      expect(states.at(-1).remotePause).toBe(result);
    },
  );

  test('continues when a refused key is replaced', async () => {
    const {stages, database, keyStore, readRecords} = await setUpRemote();
    await saveRemoteAiSettings(database, keyStore, {
      isEnabled: true,
      provider: {...TEST_PROVIDER, apiKey: 'revoked'},
    });
    await stages.requestRun();

    await saveRemoteAiSettings(database, keyStore, {isEnabled: true, provider: TEST_PROVIDER});
    await stages.requestRun();

    expect(await readRecords()).toMatchObject([{suggestion: {source: 'remoteAi'}}]);
  });

  test('rests after the cap, and sends the remainder later', async () => {
    const {stages, remoteCategoriser, clock} = await setUpRemote(
      createPayees(MAX_REQUESTS_PER_RUN + 2),
    );

    await stages.requestRun();
    await stages.requestRun();
    expect(remoteCategoriser.requests).toHaveLength(MAX_REQUESTS_PER_RUN);

    clock.setToday('2027-03-16');
    await stages.requestRun();
    expect(remoteCategoriser.requests).toHaveLength(MAX_REQUESTS_PER_RUN + 2);
  });
});
