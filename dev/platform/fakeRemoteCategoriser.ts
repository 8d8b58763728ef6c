import {
  Provider,
  RemoteAnswer,
  RemoteCategoriser,
  RemoteCategoriserError,
  RemoteFailure,
} from '../../src/platform/remoteCategoriser';

/** Has the form of an OpenAI key. No vendor accepts it. */
export const TEST_API_KEY = 'sk-proj-ledgerwren-test-key';

export const TEST_PROVIDER: Provider = {
  vendorId: 'openai',
  modelName: 'test-model',
  apiKey: TEST_API_KEY,
};

export interface FakeRemoteCategoriser extends RemoteCategoriser {
  /** The result of every request: an answer, null for a refusal, or a failure such as 'timeout'. */
  result: RemoteAnswer | RemoteFailure | null;
  requests: {payee: string; categoryNames: string[]}[];
}

/** Returns a categoriser that sends nothing. It refuses every key but TEST_API_KEY, as a 401 would. */
export function createFakeRemoteCategoriser(): FakeRemoteCategoriser {
  const categoriser: FakeRemoteCategoriser = {
    result: {categoryName: 'Office', confidence: 0.7},
    requests: [],
    async categorise(payee, categoryNames, {apiKey}) {
      categoriser.requests.push({payee, categoryNames});
      const result = apiKey === TEST_API_KEY ? categoriser.result : 'unauthorised';
      if (typeof result === 'string') {
        throw new RemoteCategoriserError(result);
      }
      return result;
    },
  };
  return categoriser;
}
