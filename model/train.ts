// Rebuilds the files in src/assets/model: `npm ci && npm run train` in this directory.
import {createHash} from 'node:crypto';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {MODEL_FILE_NAME} from '../src/services/ai/model/modelLayout';
import {createBusinessGroups} from './data/businessGroups';
import {readNeutralWords} from './data/descriptors';
import {addOpenData, listFrequentWords, readCityNames, readGlove} from './data/openData';
import {readKinds, readNeutralList} from './data/vocabulary';
import {encodeModel} from './gguf/encodeModel';
import {generateIntentExamples} from './intents';
import {createRandom} from './training/random';
import {GLOVE_WORD_COUNT, trainModel} from './training/trainModel';

const OUTPUT_DIRECTORY = join(__dirname, '../src/assets/model');
/** The number of English words from which names are invented. */
const DICTIONARY_SIZE = 40_000;
/** An open-data name among this many English words does not identify a business. */
const COMMON_WORD_COUNT = 150_000;
const OPTIONS = {seed: 20270111, payeeStepCount: 1_200_000, intentStepCount: 150_000};

function writeJson(fileName: string, value: unknown): void {
  writeFileSync(join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(value, null, 2)}\n`);
}

const glove = readGlove();
const kinds = addOpenData(readKinds());
const commonWords = listFrequentWords(glove, COMMON_WORD_COUNT);
const neutralWords = readNeutralWords(
  readCityNames(),
  commonWords.slice(0, DICTIONARY_SIZE),
  commonWords.slice(GLOVE_WORD_COUNT),
);
const questions = generateIntentExamples(createRandom(OPTIONS.seed));

const {tokens, tokenVectors, intents} = trainModel(
  {glove, kinds, neutralWords, questions},
  OPTIONS,
);
const gguf = encodeModel(tokens, tokenVectors);
const businessGroups = createBusinessGroups(kinds, {
  vocabulary: new Set(readNeutralList('ambiguous')),
  // "Mike's" is as ambiguous as "Mike".
  openData: new Set(commonWords.flatMap(word => [word, `${word}s`])),
});
const manifest = {
  version: createHash('sha256').update(gguf).digest('hex').slice(0, 8),
  byteCount: gguf.length,
  tokenCount: tokens.length,
  businessCount: businessGroups.flatMap(group =>
    `${group.names} ${group.ambiguousNames}`.trim().split(' '),
  ).length,
  intents,
};

writeFileSync(join(OUTPUT_DIRECTORY, MODEL_FILE_NAME), gguf);
writeJson('knownBusinesses.json', businessGroups);
writeJson('manifest.json', manifest);
console.log(manifest);
