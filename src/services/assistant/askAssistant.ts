// Question → typed query → figures from the ledger → answer with citations → verifier.
import type {Database, Session} from '../../database/database';
import type {IntentScore, LocalModel} from '../../platform/localModel';
import {loadReferenceData} from '../settings/referenceData';
import type {Answer, Reply} from './answer';
import {answerQuery} from './answers/answerQuery';
import {citeName, compose} from './answers/compose';
import {describeRefusal} from './describeRefusal';
import {buildQuery} from './parsing/buildQuery';
import {DeclinedError} from './parsing/declinedError';
import {parseQuestion} from './parsing/parseQuestion';
import {removeLeadIn} from './parsing/removeLeadIn';
import {ScanContext, scanQuestion} from './parsing/scanQuestion';
import {formatModelText} from './parsing/tokens';
import {loadVocabulary} from './parsing/vocabulary';
import type {Query} from './query';
import {VerificationError, verifyAnswer} from './verifyAnswer';

export const MAX_QUESTION_LENGTH = 300;
const MIN_REFUSAL_CONFIDENCE = 0.8;

export interface AssistantDependencies {
  database: Database;
  localModel: Pick<LocalModel, 'recogniseIntent'>;
}

async function loadScanContext(session: Session): Promise<ScanContext> {
  const reference = await loadReferenceData(session);
  const {country, fiscalStartMonth, fiscalStartDay} = reference.business;
  const {today} = session;
  return {
    reference,
    vocabulary: await loadVocabulary(session, reference),
    calendar: {today, latestStart: today, country, fiscalStartMonth, fiscalStartDay},
  };
}

/** Declines what the model takes for a request for advice or for something unrelated. */
function assertAboutBooks([best]: IntentScore[]): void {
  const reason = (['advice', 'unrelated'] as const).find(intent => intent === best?.intent);
  if (reason && (best?.confidence ?? 0) >= MIN_REFUSAL_CONFIDENCE) {
    throw new DeclinedError({reason});
  }
}

/** Verifies `answer` in a session of its own, and withholds it on any mismatch. */
export async function createVerifiedReply(
  database: Database,
  query: Query,
  answer: Answer,
): Promise<Reply> {
  try {
    const verifiedAnswer = await database.read(session => verifyAnswer(session, query, answer));
    return {status: 'answered', query, answer: verifiedAnswer};
  } catch (error) {
    if (error instanceof VerificationError) {
      return {status: 'unverified'};
    }
    throw error;
  }
}

/** Answers `question` without changing the books. `previousQuery` is what a follow-up refers to. */
export async function askAssistant(
  {database, localModel}: AssistantDependencies,
  question: string,
  previousQuery: Query | null = null,
): Promise<Reply> {
  if (question.length > MAX_QUESTION_LENGTH) {
    return describeRefusal({reason: 'tooLong'});
  }
  const context = await database.read(loadScanContext);
  const tokens = removeLeadIn(scanQuestion(question, context));
  // Without the model, a question that fits only one intent is still answered.
  const scores = await localModel.recogniseIntent(formatModelText(tokens)).catch(() => []);
  try {
    assertAboutBooks(scores);
    const parsed = await database.read(session => parseQuestion(session, tokens, context));
    const query = buildQuery(parsed, scores, previousQuery, context.calendar);
    const readingNotes = parsed.readings.map(
      ({text, name}) => compose`I read “${text}” as ${citeName(name)}.`,
    );
    const answer = await database.read(session =>
      answerQuery({session, reference: context.reference, query}),
    );
    return await createVerifiedReply(database, query, {
      ...answer,
      notes: [...readingNotes, ...answer.notes],
    });
  } catch (error) {
    if (error instanceof DeclinedError) {
      return describeRefusal(error.refusal);
    }
    throw error;
  }
}
