import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {UNKNOWN_CATEGORY_ID, createFakeLocalModel} from '../dev/platform/fakeLocalModel';
import {TEST_API_KEY, TEST_PROVIDER} from '../dev/platform/fakeRemoteCategoriser';
import {createTestAiCapabilities} from '../dev/platform/test/aiCapabilities';
import {enterText, openRoute, pressButton, renderApp} from '../dev/testing/renderApp';
import {addTestTransaction, createTestBooks} from '../dev/testing/testBooks';
import {readAllTransactions} from '../dev/testing/testTransactions';
import {startVendorServer} from '../dev/testing/vendorServer';
import {saveRemoteAiSettings} from '../src/services/ai/providerKey';
import {DEFAULT_CATEGORIES} from '../src/services/setup/defaultCategories';

async function addPayment(payee: string) {
  await pressButton('Add');
  await pressButton('Add transaction');
  await enterText('Amount', '284.50');
  await enterText('Payee', payee);
  await pressButton('Save');
}

async function renderWithRemoteAi() {
  const books = await createTestBooks();
  const capabilities = createTestAiCapabilities();
  await saveRemoteAiSettings(books.database, capabilities.keyStore, {
    isEnabled: true,
    provider: TEST_PROVIDER,
  });
  return renderApp(books, capabilities);
}

test('acceptance 4: an unknown category from the model leaves the transaction in the inbox', async () => {
  const books = await createTestBooks();
  const localModel = createFakeLocalModel({categoryId: UNKNOWN_CATEGORY_ID, confidence: 0.99});
  await renderApp(books, {localModel});

  await addPayment('Zorvane Trading');

  expect(await screen.findByText('Check the category')).toBeOnTheScreen();
  expect(screen.getByText('Zorvane Trading')).toBeOnTheScreen();
  await waitFor(() => expect(localModel.classifiedPayees).toContain('Zorvane Trading'));
  expect(await readAllTransactions(books)).toMatchObject([
    {status: 'uncategorised', categoryId: null, suggestion: null},
  ]);
});

test.each(['Zorvane Trading', 'CARD PAYMENT TO ZORVANE TRADING £284.50 A/C 40318265'])(
  'acceptance 11: the remote request for %p holds only the payee and the category names',
  async payee => {
    const server = await startVendorServer();
    try {
      const books = await createTestBooks();
      const localModel = createFakeLocalModel({categoryKey: 'meals', confidence: 0.3});
      await renderApp(books, {localModel, remoteCategoriser: server.categoriser});
      await openRoute('RemoteAi');
      await enterText('API key', TEST_API_KEY);
      fireEvent.press(screen.getByRole('switch', {name: 'Use remote AI'}));
      await pressButton('Save');

      await addPayment(payee);

      await waitFor(async () =>
        expect(await readAllTransactions(books)).toMatchObject([
          {suggestion: {source: 'remoteAi'}},
        ]),
      );
      expect(server.requests).toHaveLength(1);
      const body = {...JSON.parse(server.requests[0].body), model: undefined};
      expect(JSON.stringify(body)).not.toMatch(/\d/);
      expect(body).toEqual({
        messages: [expect.objectContaining({role: 'system'}), expect.anything()],
      });
      const sent = JSON.parse(body.messages[1].content);
      expect({...sent, categories: sent.categories.sort()}).toEqual({
        payee: 'Zorvane Trading',
        categories: DEFAULT_CATEGORIES.map(({name}) => name).sort(),
      });
    } finally {
      server.close();
    }
  },
);

describe('on-device model', () => {
  test('clears the inbox of what was waiting when the app starts', async () => {
    const books = await createTestBooks();
    await addTestTransaction(books);

    await renderApp(books, {
      localModel: createFakeLocalModel({categoryKey: 'office', confidence: 0.9}),
    });

    expect(await screen.findByText('Nothing needs review.')).toBeOnTheScreen();
  });

  test('says when it does not work, and recovers on request', async () => {
    const localModel = createFakeLocalModel(new Error('The model file is missing'));
    await renderApp(await createTestBooks(), {localModel});
    await openRoute('ModelStatus');
    await screen.findByText('Not working');

    localModel.answer = null;
    await pressButton('Try again');

    expect(await screen.findByText('Ready')).toBeOnTheScreen();
  });
});

describe('remote AI settings', () => {
  test('asks who issued a key of an unknown form before sending it anywhere', async () => {
    const {remoteCategoriser} = await renderWithRemoteAi();
    await openRoute('RemoteAi');

    await enterText('API key', 'unknown-form');
    await pressButton('Check key');

    expect(await screen.findByText('Choose who issued this key.')).toBeOnTheScreen();
    expect(remoteCategoriser.requests).toEqual([]);
  });

  test('names the vendor that refused a key', async () => {
    await renderApp(await createTestBooks());
    await openRoute('RemoteAi');

    await enterText('API key', 'sk-ant-revoked');
    await pressButton('Check key');

    expect(await screen.findByText(/^Anthropic refused the key/)).toBeOnTheScreen();
  });

  test('says that the on-device model is used while offline', async () => {
    const {network} = await renderWithRemoteAi();
    await openRoute('RemoteAi');
    await screen.findByLabelText('API key');

    await act(async () => network.setOnline(false));

    expect(await screen.findByText('Offline — using on-device model')).toBeOnTheScreen();
  });

  test('removes the key', async () => {
    const {keyStore} = await renderWithRemoteAi();
    await openRoute('RemoteAi');

    await pressButton('Remove key');
    await pressButton('Remove');

    await waitFor(async () => expect(await keyStore.readSecret()).toBeNull());
  });
});
