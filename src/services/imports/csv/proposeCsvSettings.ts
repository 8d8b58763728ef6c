import {getMinorDigits} from '../../../utils/money';
import {countWhere} from '../iteration';
import {SignProposal, detectCardSign, isCardRepayment} from '../parsing/detectSign';
import {detectDecimalSeparator} from '../parsing/parseAmounts';
import {detectDateOrder} from '../parsing/parseDates';
import type {Proposal, ProposalContext} from '../parsing/proposal';
import type {ColumnMapping} from '../statement';
import {detectAmountColumns, fitBalanceColumn, readSampleAmounts} from './detectAmountColumns';
import {detectTextColumns} from './detectTextColumns';
import {TableProfile, profileTable} from './profileColumns';
import {CsvTable, getCell} from './readCsvTable';
import {MIN_AGREEMENT} from './runningBalance';
import {findDirection} from '../parsing/vocabulary';

const AS_WRITTEN: SignProposal = {isSignInverted: false, isAmbiguous: false};
const CARD_HEADING = /card ?(member|holder)/i;

function listCells(table: CsvTable, columns: (number | null)[]): string[] {
  return columns.flatMap(column =>
    column === null ? [] : table.records.map(({cells}) => getCell(cells, column)),
  );
}

/** Returns whether a column such as "Debit"/"Credit" says the opposite of nearly every sign. */
function isContradictedByTypes({columns}: TableProfile, amounts: number[]): boolean {
  return columns.some(({kind, texts}) => {
    const directions = kind === 'text' ? texts.map(findDirection) : [];
    const contradictions = directions.filter(
      (direction, row) => direction === ((amounts[row] ?? 0) < 0 ? 'in' : 'out'),
    );
    return contradictions.length > amounts.length * 0.7;
  });
}

function detectSign(
  table: CsvTable,
  profile: TableProfile,
  columns: ColumnMapping,
  amounts: number[],
  isCardAccount: boolean,
): SignProposal {
  const balanceColumn = profile.columns.find(({index}) => index === columns.balance);
  const fit = balanceColumn && fitBalanceColumn(amounts, balanceColumn);
  // A card's balance may be the amount owed, so it says nothing about the sign.
  const provenSign = fit && fit.agreement >= MIN_AGREEMENT && !isCardAccount ? fit.sign : null;
  const rows = profile.records.map(({cells}, row) => ({
    amount: amounts[row] ?? 0,
    payee: getCell(cells, columns.counterparties[0] ?? columns.descriptions[0] ?? null),
  }));
  const cardSign = detectCardSign(rows.filter(row => row.amount !== 0));

  if (columns.amount === null) {
    const sides = profile.columns.filter(
      ({index}) => index === columns.debit || index === columns.credit,
    );
    const isKnown = sides.some(
      ({role, tokens}) =>
        role === 'debit' ||
        role === 'credit' ||
        (!isCardAccount && tokens.some(({affixes}) => affixes.sign === -1)),
    );
    const isSignInverted = isCardAccount ? cardSign.isSignInverted : provenSign === -1;
    return isKnown ? AS_WRITTEN : {isSignInverted, isAmbiguous: !provenSign};
  }

  const amountColumn = profile.columns[columns.amount];
  if (columns.direction !== null || amountColumn?.tokens.some(({affixes}) => affixes.hasMarker)) {
    return AS_WRITTEN;
  }
  const hasNegativeRepayment = rows.some(
    row => row.amount < 0 && /thank|rece|merci/i.test(row.payee) && isCardRepayment(row.payee),
  );
  if (
    isCardAccount ||
    hasNegativeRepayment ||
    table.headings.some(heading => CARD_HEADING.test(heading))
  ) {
    return cardSign;
  }
  if (provenSign === 1) {
    return AS_WRITTEN;
  }
  const isUnsigned = countWhere(amounts, amount => amount < 0) === 0;
  // Without headings, an empty column after the amounts is usually that of the credits.
  const isBeforeEmptyColumn =
    amountColumn?.heading === '' && profile.columns[columns.amount + 1]?.kind === 'empty';
  const isDebitColumn = amountColumn?.role === 'debit' || isBeforeEmptyColumn;
  // One step of a balance is too little evidence against a file's own signs.
  const isSignInverted =
    (provenSign === -1 && (isUnsigned || amounts.length > 2)) ||
    (isUnsigned && isDebitColumn) ||
    isContradictedByTypes(profile, amounts);
  return {isSignInverted, isAmbiguous: isSignInverted || isUnsigned};
}

/** Unquoted decimal commas split each amount over two columns, the second without a heading. */
function isAmountSplit(
  table: CsvTable,
  profile: TableProfile,
  amountColumn: number | null,
): boolean {
  const [whole, fraction] = amountColumn === null ? [] : profile.columns.slice(amountColumn);
  return Boolean(
    table.headings.at(-1) === '' &&
    whole?.texts.every(text => /^[-+]?\d+$/.test(text)) &&
    fraction?.texts.every(text => /^\d\d$/.test(text)),
  );
}

/** Proposes settings for a CSV table. `chosenColumns` replaces the detected mapping. */
export function proposeCsvSettings(
  table: CsvTable,
  context: ProposalContext,
  chosenColumns?: ColumnMapping | null,
): Proposal {
  const minorDigits = getMinorDigits(context.currency);
  const profile = profileTable(table, minorDigits);
  const detection = detectAmountColumns(table, profile, context.currency);
  const columns = chosenColumns ?? {
    date: profile.dateColumn ?? profile.columns.find(({role}) => role === 'date')?.index ?? null,
    ...detection.columns,
    balance: detection.balance,
    ...detectTextColumns(profile, detection.columns.direction),
  };

  const tokens = listCells(table, [columns.amount, columns.debit, columns.credit]).map(
    table.tokeniseAmount,
  );
  let separator = detectDecimalSeparator(tokens, minorDigits);
  if (separator.isAmbiguous) {
    const balanceTokens = listCells(table, [columns.balance]).map(table.tokeniseAmount);
    separator = detectDecimalSeparator(tokens.concat(balanceTokens), minorDigits);
  }
  const {decimalSeparator} = separator;
  const amounts = readSampleAmounts(table, profile, columns, {decimalSeparator, minorDigits});
  const sign = detectSign(table, profile, columns, amounts, context.isCardAccount);
  const order = detectDateOrder(
    listCells(table, [columns.date]),
    table.readDate,
    context.localeDateOrder,
  );
  const isMappingDoubtful =
    detection.isAmbiguous ||
    profile.dateColumn === null ||
    table.hasUnreadableText ||
    isAmountSplit(table, profile, columns.amount);
  return {
    settings: {
      columns,
      dateOrder: order.dateOrder,
      decimalSeparator,
      isSignInverted: sign.isSignInverted,
    },
    ambiguities: {
      columns: !chosenColumns && isMappingDoubtful,
      decimalSeparator: separator.isAmbiguous,
      dateOrder: order.isAmbiguous,
      isSignInverted: sign.isAmbiguous,
    },
  };
}
