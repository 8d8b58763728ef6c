// Puts the evaluation questions through `cli ask-assistant`, with the real model. It lists the
// misses, prints the score, and exits 1 below the target: `npx tsx dev/checks/checkAssistant.ts`.
import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {ReplySummary} from '../../src/services/assistant/formatAnswer';
import {EVALUATION_BOOKS} from './assistant/evaluationBooks';
import type {Case} from './assistant/expectedFigures';
import {FIRST_QUESTIONS} from './assistant/firstQuestions';
import {FOURTH_QUESTIONS} from './assistant/fourthQuestions';
import {SECOND_QUESTIONS} from './assistant/secondQuestions';
import {THIRD_QUESTIONS} from './assistant/thirdQuestions';

type Outcome = 'right' | 'declined' | 'wrong';
type Result = Partial<ReplySummary> & {error?: string};

const TARGET_RATIO = 0.95;
const BATCHES: Record<string, Case[]> = {
  first: FIRST_QUESTIONS,
  second: SECOND_QUESTIONS,
  third: THIRD_QUESTIONS,
  fourth: FOURTH_QUESTIONS,
};

function askQuestions(questions: string[]): Result[] {
  const directory = mkdtempSync(join(tmpdir(), 'ledgerwren-assistant-'));
  try {
    const booksPath = join(directory, 'books.json');
    writeFileSync(booksPath, JSON.stringify(EVALUATION_BOOKS));
    const output = execFileSync('npm', ['run', '-s', 'cli', '--', 'ask-assistant', booksPath], {
      input: questions.map(question => JSON.stringify({question})).join('\n'),
      encoding: 'utf8',
    });
    return output
      .trim()
      .split('\n')
      .map(line => JSON.parse(line));
  } finally {
    rmSync(directory, {recursive: true});
  }
}

/** Compares magnitudes, because `expected` gives spending unsigned. The service tests cover signs. */
function getOutcome(expected: Case[1], {status, figures = []}: Result): Outcome {
  if (status !== 'answered') {
    return expected === null && status === 'unsupported' ? 'right' : 'declined';
  }
  const values = figures.map(figure => Math.abs(figure.value));
  const isRight = Array.isArray(expected)
    ? expected.every(value => values.includes(Math.abs(value)))
    : expected !== null && values[0] === Math.abs(expected);
  return isRight ? 'right' : 'wrong';
}

/** Prints the score of one batch, and returns whether it meets the target. */
function checkBatch(name: string, cases: Case[]): boolean {
  const results = askQuestions(cases.map(([question]) => question));
  const outcomes = cases.map(([question, expected], index) => {
    const result = results[index] ?? {};
    const outcome = getOutcome(expected, result);
    if (outcome !== 'right') {
      const received = result.error ?? result.text?.split('\n')[0];
      console.log(
        `${outcome.toUpperCase()} "${question}": expected ${expected}, received: ${received}`,
      );
    }
    return {outcome, isAnswerable: expected !== null};
  });
  const answerable = outcomes.filter(({isAnswerable}) => isAnswerable);
  const rightCount = answerable.filter(({outcome}) => outcome === 'right').length;
  const wrongCount = outcomes.filter(({outcome}) => outcome === 'wrong').length;
  console.log(
    `assistant, ${name} batch: ${rightCount}/${answerable.length} right figures ` +
      `(target ${TARGET_RATIO * 100}%), ${wrongCount} wrong of ${cases.length} questions`,
  );
  return rightCount / answerable.length >= TARGET_RATIO && wrongCount === 0;
}

const isTargetMet = Object.entries(BATCHES)
  .map(([name, cases]) => checkBatch(name, cases))
  .every(Boolean);
process.exitCode = isTargetMet ? 0 : 1;
