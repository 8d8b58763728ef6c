import type {IntentScore, LocalModel} from '../../src/platform/localModel';

export const UNKNOWN_CATEGORY_ID = 999_999;

/** A default category's key, or an id that the books do not have. */
export type CannedAnswer = {confidence: number} & ({categoryKey: string} | {categoryId: number});

export interface FakeLocalModel extends LocalModel {
  /** The answer for every payee. It starts as null: no suggestion. An Error is thrown. */
  answer: CannedAnswer | Error | null;
  intentScores: IntentScore[];
  /** Every payee that `classify` received, in order. */
  classifiedPayees: string[];
}

export function createFakeLocalModel(answer: FakeLocalModel['answer'] = null): FakeLocalModel {
  function getAnswer(): CannedAnswer | null {
    if (model.answer instanceof Error) {
      throw model.answer;
    }
    return model.answer;
  }

  const model: FakeLocalModel = {
    answer,
    intentScores: [],
    classifiedPayees: [],
    async load() {
      getAnswer();
    },
    async classify(payee, categories) {
      model.classifiedPayees.push(payee);
      const canned = getAnswer();
      if (!canned) {
        return null;
      }
      const categoryId =
        'categoryId' in canned
          ? canned.categoryId
          : (categories.find(({key}) => key === canned.categoryKey)?.id ?? UNKNOWN_CATEGORY_ID);
      const influences = ['A canned answer.'];
      return {categoryId, confidence: canned.confidence, alternatives: [], influences};
    },
    recogniseIntent: async () => model.intentScores,
  };
  return model;
}
