import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {loadNodeRuntime} from '../../dev/platform/node/nodeLocalModel';
import {createTestStorage} from '../../dev/testing/testBooks';
import {createEncoder} from '../../src/services/ai/model/encoder';
import {PAYEE_DIMENSIONS, getLabelToken} from '../../src/services/ai/model/modelLayout';
import {calculateDotProduct, normaliseVector} from '../../src/services/ai/model/vectors';
import {readNeutralWords} from '../data/descriptors';
import {readKinds} from '../data/vocabulary';
import {encodeModel} from '../gguf/encodeModel';
import {addScaled} from './matrix';
import {SPECIAL_IDS, createTokenizer} from './tokenizer';
import {trainModel} from './trainModel';

const VECTORS = {hotel: [1, 0, 0], ryokan: [1, 0.1, 0], petrol: [0, 1, 0], thing: [0, 0, 1]};
const DATA = {
  glove: {words: Object.keys(VECTORS), dimensions: 3, vectors: VECTORS},
  kinds: readKinds()
    .filter(({name}) => name === 'hotel' || name === 'fuel')
    .map(kind => ({
      ...kind,
      words: [kind.name === 'fuel' ? 'petrol' : 'hotel'],
      headWords: [],
      names: [],
    })),
  neutralWords: readNeutralWords([], ['thing'], ['okafor']),
  questions: [{text: 'my profit', intent: 'profit'}],
};
const OPTIONS = {seed: 1, payeeStepCount: 400, intentStepCount: 10};

const model = trainModel(DATA, OPTIONS);
const tokenize = createTokenizer(model.tokens);

function sumTokenVectors(text: string) {
  const sum = model.tokenVectors[SPECIAL_IDS.start].slice();
  tokenize(text).forEach(id => addScaled(sum, model.tokenVectors[id], 1));
  return sum;
}

test('gives the same file for the same seed', () => {
  const {tokens, tokenVectors} = trainModel(DATA, OPTIONS);

  expect(
    encodeModel(tokens, tokenVectors).equals(encodeModel(model.tokens, model.tokenVectors)),
  ).toBe(true);
});

test('carries a label over to a word that only GloVe relates to the examples', async () => {
  const encode = createEncoder({embed: async text => sumTokenVectors(text)}, PAYEE_DIMENSIONS);
  const [ryokan, travel, vehicle] = await Promise.all(
    ['ryokan', ...['travel', 'vehicle'].map(getLabelToken)].map(encode),
  );

  expect(calculateDotProduct(ryokan, travel)).toBeGreaterThan(calculateDotProduct(ryokan, vehicle));
});

test('writes a file from which llama.cpp computes the vectors of the trainer', async () => {
  const path = join(createTestStorage().rootDirectory, 'test.gguf');
  writeFileSync(path, encodeModel(model.tokens, model.tokenVectors));
  const text = 'smithhotel petro xq profit';

  const embedding = await (await loadNodeRuntime(path)).embed(text);

  const vectors = [new Float32Array(embedding), sumTokenVectors(text)].map(normaliseVector);
  expect(calculateDotProduct(vectors[0], vectors[1])).toBeGreaterThan(0.999);
});
