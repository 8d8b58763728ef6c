// Ranks each way in which a table could state its amounts. A running balance that follows one of
// them proves it; otherwise headings and the look of the values decide.
import {memoise} from '../../../utils/memoise';
import {countWhere, findBest} from '../iteration';
import {findCurrencyMark, isOtherCurrency} from '../parsing/currencies';
import {AmountColumns, createAmountReader} from './amountReader';
import type {ColumnProfile, TableProfile} from './profileColumns';
import type {CsvTable} from './readCsvTable';
import {BalanceFit, MIN_AGREEMENT, fitRunningBalance} from './runningBalance';
import {findDirection, isSettledAmountHeading} from '../parsing/vocabulary';

const SCORES = {
  namedPair: 80,
  namedAmount: 75,
  halfNamedPair: 70,
  namedSide: 60,
  unnamedPair: 50,
  unnamedMoney: 40,
  foreignAmount: 30,
  otherwiseNamedMoney: 25,
  unnamedInteger: 20,
  /** Bonuses. */
  booksCurrency: 14,
  settledAmount: 12,
  hasSigns: 8,
  provenByBalance: 100,
};
const MIN_DIRECTION_SHARE = 0.6;
/** Bounds the search in a wide table of numbers. */
const MAX_NUMBER_COLUMNS = 10;
const NO_COLUMNS: AmountColumns = {
  amount: null,
  debit: null,
  credit: null,
  direction: null,
  fee: null,
};

interface Candidate {
  columns: AmountColumns;
  score: number;
  /** The column whose number format applies. */
  profile: ColumnProfile;
}

export interface AmountDetection {
  columns: AmountColumns;
  balance: number | null;
  /** Whether another column fits as well and gives different amounts. */
  isAmbiguous: boolean;
}

function countNonZero(column: ColumnProfile): number {
  return countWhere(column.amounts, Boolean);
}

function looksLikeMoney({tokens}: ColumnProfile): boolean {
  return tokens.some(({digits, affixes}) => /[.,]/.test(digits) || affixes.sign !== 0);
}

function canHoldAmounts(column: ColumnProfile): boolean {
  const {kind, role} = column;
  if (role === 'debit' || role === 'credit') {
    return kind === 'number' || kind === 'empty';
  }
  if (kind !== 'number' || role === 'balance' || role === 'fee') {
    return false;
  }
  return role === null || role === 'amount' || role === 'foreignAmount' || looksLikeMoney(column);
}

function hasNegatives(column: ColumnProfile): boolean {
  return column.tokens.some(token => token.affixes.sign === -1);
}

/** Returns the column that gives `amountColumn` its signs, unless it carries them itself. */
function findDirectionColumn(profile: TableProfile, amountColumn: ColumnProfile): number | null {
  const getDirection = memoise(findDirection);
  const candidates = profile.columns.flatMap(({index, kind, role, texts}) => {
    if (kind === 'number' || kind === 'date' || role === 'status' || role === 'ignored') {
      return [];
    }
    const directions = texts.map(getDirection);
    const knownCount = countWhere(directions, Boolean);
    const isMarker = texts.every(text => text.length <= 6);
    const requiredCount = isMarker ? countWhere(texts, Boolean) : texts.length;
    const isRedundant = (['in', 'out'] as const).some(direction => {
      const amounts = amountColumn.amounts.filter((_, row) => directions[row] === direction);
      return countWhere(amounts, amount => amount && amount < 0) > amounts.length / 2;
    });
    const isUsable = knownCount > 0 && knownCount >= requiredCount * MIN_DIRECTION_SHARE;
    const hasUnmarkedNegatives = amountColumn.amounts.some(
      (amount, row) => amount && amount < 0 && !directions[row],
    );
    return isUsable && !isRedundant && !hasUnmarkedNegatives ? {index, knownCount} : [];
  });
  // A balance can have a direction column of its own, so the nearer one wins a tie.
  const best = findBest(
    candidates,
    ({index, knownCount}) => knownCount - Math.abs(index - amountColumn.index - 0.25) / 1000,
  );
  return best?.index ?? null;
}

function scoreSingleColumn(column: ColumnProfile, currency: string): number {
  const {role, heading} = column;
  if (role === 'amount') {
    const mark = findCurrencyMark(heading);
    if (isOtherCurrency(mark, currency)) {
      return SCORES.foreignAmount;
    }
    const settledBonus = isSettledAmountHeading(heading) ? SCORES.settledAmount : 0;
    return SCORES.namedAmount + (mark ? SCORES.booksCurrency : settledBonus);
  }
  if (role === 'debit' || role === 'credit') {
    return SCORES.namedSide;
  }
  if (role === 'foreignAmount') {
    return SCORES.foreignAmount;
  }
  if (role !== null) {
    return SCORES.otherwiseNamedMoney;
  }
  return looksLikeMoney(column) ? SCORES.unnamedMoney : SCORES.unnamedInteger;
}

function listSingleCandidates(
  profile: TableProfile,
  column: ColumnProfile,
  currency: string,
): Candidate[] {
  const coverage = countWhere(column.amounts, amount => amount !== null) / profile.records.length;
  const score = scoreSingleColumn(column, currency) * (countNonZero(column) > 0 ? coverage : 0.1);
  const columns = {...NO_COLUMNS, amount: column.index};
  const direction = findDirectionColumn(profile, column);
  const signBonus = hasNegatives(column) ? SCORES.hasSigns : 0;
  const candidates = [{columns, score: score + signBonus, profile: column}];
  if (direction !== null) {
    candidates.unshift({
      columns: {...columns, direction},
      score: score + SCORES.hasSigns,
      profile: column,
    });
  }
  const fee = profile.columns.find(other => other.role === 'fee' && countNonZero(other) > 0);
  if (fee) {
    // Its score is lower, so a fee is deducted only when the balance proves that it must be.
    candidates.push({columns: {...columns, fee: fee.index}, score: score - 1, profile: column});
  }
  return candidates;
}

function createPairCandidate(
  profile: TableProfile,
  left: ColumnProfile,
  right: ColumnProfile,
): Candidate | [] {
  const sideRoles = new Set(
    [left.role, right.role].filter(role => role === 'debit' || role === 'credit'),
  );
  const rowCount = profile.records.length;
  const filledCount = countWhere(
    profile.records.map((_, row) => left.amounts[row] || right.amounts[row]),
    Boolean,
  );
  const isExclusive = filledCount === countNonZero(left) + countNonZero(right);
  const isComplementary = isExclusive && countNonZero(left) > 0 && countNonZero(right) > 0;
  if (filledCount === 0 || (sideRoles.size < 2 && !isComplementary)) {
    return [];
  }
  const isCreditFirst =
    sideRoles.size > 0
      ? left.role === 'credit' || (right.role === 'debit' && left.role !== 'debit')
      : hasNegatives(right) && !hasNegatives(left);
  const [debit, credit] = isCreditFirst ? [right, left] : [left, right];
  // A column of cheque numbers also alternates with the credits.
  const valueScore =
    looksLikeMoney(left) && looksLikeMoney(right) ? SCORES.unnamedPair : SCORES.unnamedInteger + 1;
  const unnamedScore = left.role === 'amount' ? SCORES.halfNamedPair : valueScore;
  const score = [unnamedScore, SCORES.halfNamedPair, SCORES.namedPair][sideRoles.size] ?? 0;
  const zeroCount = countWhere(
    profile.records.map((_, row) => left.amounts[row] === 0 || right.amounts[row] === 0),
    Boolean,
  );
  return {
    columns: {...NO_COLUMNS, debit: debit.index, credit: credit.index},
    score: (score * Math.max(filledCount, zeroCount)) / rowCount + (isExclusive ? 1 : 0),
    profile: countNonZero(debit) > 0 ? debit : credit,
  };
}

function listCandidates(profile: TableProfile, currency: string): Candidate[] {
  const moneyColumns = profile.columns
    .filter(canHoldAmounts)
    .sort((left, right) => Number(left.role === null) - Number(right.role === null))
    .slice(0, MAX_NUMBER_COLUMNS)
    .sort((left, right) => left.index - right.index);
  return moneyColumns.flatMap((column, index) => [
    ...(column.kind === 'number' ? listSingleCandidates(profile, column, currency) : []),
    ...moneyColumns.slice(index + 1).flatMap(other => createPairCandidate(profile, column, other)),
  ]);
}

/** Returns how the sampled `balanceColumn` follows `amounts`, which has one value for each record. */
export function fitBalanceColumn(amounts: number[], balanceColumn: ColumnProfile): BalanceFit {
  return fitRunningBalance(
    amounts.map((amount, row) => ({amount, balance: balanceColumn.amounts[row] ?? null})),
  );
}

/** Returns the signed amount of each sampled record; 0 where it has none. */
export function readSampleAmounts(
  table: CsvTable,
  {records}: TableProfile,
  columns: AmountColumns,
  format: ColumnProfile['format'],
): number[] {
  const readAmount = createAmountReader(table, records, columns, format);
  return records
    .map(({cells}) => readAmount(cells))
    .map(result => (typeof result === 'number' ? result : 0));
}

export function detectAmountColumns(
  table: CsvTable,
  profile: TableProfile,
  currency: string,
): AmountDetection {
  const balanceColumns = profile.columns
    .filter(({kind, role}) => kind === 'number' && (role === 'balance' || role === null))
    .slice(-MAX_NUMBER_COLUMNS);
  const namedBalance = balanceColumns.find(({role}) => role === 'balance');
  const ranking = listCandidates(profile, currency)
    .map(candidate => {
      const amounts = readSampleAmounts(
        table,
        profile,
        candidate.columns,
        candidate.profile.format,
      );
      const fits = balanceColumns
        .filter(({index}) => !Object.values(candidate.columns).includes(index))
        .map(column => ({column, ...fitBalanceColumn(amounts, column)}))
        .filter(({agreement}) => agreement >= MIN_AGREEMENT && amounts.some(Boolean));
      // A balance before each row also fits, in reverse, so the fit with sign 1 wins a tie.
      const proof = findBest(fits, ({agreement, sign}) => agreement + sign / 1000);
      const score = candidate.score + (proof ? SCORES.provenByBalance * (1 + proof.agreement) : 0);
      return {columns: candidate.columns, balance: proof?.column ?? namedBalance, amounts, score};
    })
    .sort((left, right) => right.score - left.score);

  const [best] = ranking;
  if (!best) {
    return {columns: NO_COLUMNS, balance: null, isAmbiguous: true};
  }
  const isAmbiguous = ranking.some(
    ({score, amounts, columns}) =>
      score === best.score &&
      (columns.amount === null || columns.amount !== best.columns.amount) &&
      amounts.some((amount, row) => amount !== best.amounts[row]),
  );
  return {columns: best.columns, balance: best.balance?.index ?? null, isAmbiguous};
}
