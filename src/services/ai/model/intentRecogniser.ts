import type {LocalModel} from '../../../platform/localModel';
import {Encoder, encodeAll} from './encoder';
import {LOGIT_SCALE, NEUTRAL_LABEL, getLabelToken} from './modelLayout';
import {normaliseText} from './modelText';
import {calculateDotProduct, calculateSoftmax} from './vectors';

export function createIntentRecogniser(
  encode: Encoder,
  intents: string[],
): LocalModel['recogniseIntent'] {
  return async question => {
    const labelVectors = await encodeAll(encode, intents.map(getLabelToken));
    const vector = await encode(normaliseText(question) || getLabelToken(NEUTRAL_LABEL));
    const logits = labelVectors.map(label => calculateDotProduct(vector, label) * LOGIT_SCALE);
    return calculateSoftmax(logits)
      .map((confidence, index) => ({intent: intents[index]!, confidence}))
      .sort((left, right) => right.confidence - left.confidence);
  };
}
