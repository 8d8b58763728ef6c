// General banking words in the languages that banks export. No entry belongs to one bank.
import type {Direction} from '../../../types';
import {foldText} from '../../../utils/text';

export type ColumnRole =
  | 'date'
  | 'amount'
  | 'debit'
  | 'credit'
  | 'fee'
  | 'balance'
  | 'foreignAmount'
  | 'currency'
  | 'status'
  | 'counterparty'
  | 'name'
  | 'description'
  | 'note'
  | 'type'
  | 'ignored';

export function isMoneyRole(role: ColumnRole | null): boolean {
  return role === 'amount' || role === 'debit' || role === 'credit';
}

/** A shorter Latin, Greek or Cyrillic term must be a whole word; others match inside compounds. */
const MIN_SUBSTRING_LENGTH = 5;
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u3040-\ud7af]/;

function normaliseWords(text: string): string {
  return foldText(text.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[\s!-/:-@[-`{-~°]+/g, ' ')
    .trim();
}

/** Returns a predicate for normalised text that contains one of `terms`; "_" stands for a space. */
function createMatcher(...terms: string[]): (words: string) => boolean {
  const needles = foldText(terms.join(' '))
    .split(' ')
    .map(term => term.replaceAll('_', ' '))
    .map(term =>
      term.length >= MIN_SUBSTRING_LENGTH || UNSPACED_SCRIPT.test(term) ? term : ` ${term} `,
    );
  return words => {
    const paddedWords = ` ${words} `;
    return needles.some(needle => paddedWords.includes(needle));
  };
}

const namesAmount = createMatcher(
  'amount amt value sum net gross total netto brutto betrag umsatz bedrag montant importe importo monto valor',
  'montante belopp beløb beløp belob summa määrä kwota částka suma objem összeg iznos znesek tutar',
  'upphæð jumlah сумма сума ποσό סכום 金額 金额 금액',
);
const namesDebit = createMatcher(
  'debit debet dr out outflow output outgoing withdraw spent charge charges purchases expense soll',
  'ausgang ausgabe belastung auszahlung af uit uscit addebit dare cargo cargos debe retiro egreso',
  'saída uttag hævet ut obciąż wydat výdaj terhelés borç расход списан дебет χρέωση חובה',
  '出金 支払 引出 支出 출금',
);
const namesCredit = createMatcher(
  'credit kredit cr paid_in money_in amount_in inflow input incoming income deposit lodgement',
  'receipts received haben eingang einnahme gutschrift einzahlung bij entrat accredit avere abono',
  'haber ingreso entrada insättning indsat inn innskudd uznani wpływ příjem jóváírás alacak приход',
  'поступлен зачислен кредит πίστωση זכות 入金 預かり 預り 預入 收入 存入 입금',
);
const namesAccount = createMatcher(
  'account acct konto conto conta compte cuenta rekening rachun účet účtu számla счет счёт card karte',
  'carte tarjeta kártya holder inhaber member owner titular product produit',
);

/** Tried in this order before the amount words, because these headings often contain one. */
const LEADING_ROLES: [ColumnRole, (words: string) => boolean][] = [
  [
    'date',
    createMatcher(
      'date datum dato data fecha dátum päivä tarih tanggal day dag buchungstag bokföringsdag',
      'transaktionsdag umsatztag wertstellung timestamp értéknap дата ημερομηνία תאריך',
      '日付 取引日 利用日 年月日 日期 일자 거래일',
    ),
  ],
  [
    'balance',
    createMatcher(
      'balance bal saldo solde sold kontostand guthaben zůstatek zostatok egyenleg bakiye stanje остаток',
      'баланс залишок υπόλοιπο יתרה 残高 余额 餘額 잔액',
    ),
  ],
  [
    'foreignAmount',
    createMatcher(
      'foreign origin local fremd ursprung původní oryginal eredeti estera extranjer utländsk rate',
      'kurs koers exchange fx cambio курс 現地',
    ),
  ],
  ['debit', createMatcher('fra_konto från_konto')],
  ['credit', createMatcher('på_konto')],
  ['status', createMatcher('status state info statut estado stato stav статус')],
  [
    'counterparty',
    createMatcher(
      'název_protiúčtu název_protistrany name_gegenkonto partner_név partner_neve paid_to',
    ),
  ],
  [
    'ignored',
    createMatcher(
      'number nummer numer číslo száma szám no nr num n id iban bic blz swift code kod check cheque',
      'chq serial azonosító номер address adres indirizzo city country zip postcode categor kategor',
      'mcc tax vat mwst points quantity 番号',
    ),
  ],
  [
    'fee',
    createMatcher('fee fees commission gebühr entgelt frais poplatek prowizja комиссия 手数料'),
  ],
];

const TRAILING_ROLES: [ColumnRole, (words: string) => boolean][] = [
  [
    'currency',
    createMatcher(
      'currency ccy währung waehrung devise divisa moneda moeda munt valuta waluta měna devizanem',
      'валюта 通貨 币种',
    ),
  ],
  ['date', createMatcher('created posted completed time')],
  ['type', createMatcher('type typ tipo típus art umsatzart mutatiesoort rodzaj method тип 区分')],
  [
    'counterparty',
    createMatcher(
      'payee payer merchant vendor counterpart counter_party other_party benefici recipient sender',
      'partner empfänger empfaenger auftraggeber begünstigt beguenstigt zahlungspflichtig händler',
      'zahlungsbeteiligt tegenpartij contrepartie controparte comercio estabelecimento mottagare',
      'modtager mottaker saaja maksaja odbiorc nadawc kontrahent получатель контрагент 利用店 利用先',
      '交易对方 가맹점',
    ),
  ],
  [
    'description',
    createMatcher(
      'descri desc detail detalh detalle dettagli narrati particulars text tekst beschreibung verwendungszweck',
      'omschrijving libell intitul concepto concetto causale histórico lançamento beskriv rubrik',
      'forklaring selitys opis tytuł popis leírás açıklama keterangan title описание назначение',
      'περιγραφή תיאור 摘要 内容 적요 내용',
    ),
  ],
  ['name', createMatcher('name naam nom nome nombre navn namn nazwa név')],
  [
    'note',
    createMatcher(
      'memo note notes notiz reference referenz ref remark comment message mededeling communication',
      'meddelande viesti zpráva poznámka közlemény observa メモ 備考 备注',
    ),
  ],
];

/** In "Amount (after fees)", the fee only qualifies the amount. */
const FEE_QUALIFIER = /\b(after|before|incl\w*|excl\w*|net of) fees?\b/;

/** Returns what a column holds according to its heading, or null when the heading is unknown. */
export function findColumnRole(heading: string): ColumnRole | null {
  const words = normaliseWords(heading).replace(FEE_QUALIFIER, '');
  const leadingRole = LEADING_ROLES.find(([, isMatch]) => isMatch(words))?.[0];
  if (leadingRole) {
    return leadingRole;
  }
  const isAmount = namesAmount(words);
  if (!isAmount && namesAccount(words)) {
    return 'ignored';
  }
  const isDebit = namesDebit(words);
  const isCredit = namesCredit(words) || words === 'in';
  if (isDebit !== isCredit) {
    return isDebit ? 'debit' : 'credit';
  }
  if (isAmount || isDebit) {
    return 'amount';
  }
  return TRAILING_ROLES.find(([, isMatch]) => isMatch(words))?.[0] ?? null;
}

const namesSettlement = createMatcher('net netto billing billed settle account abrechnung konto');

/** Returns whether `heading` marks, among several amounts, the one that reaches the account. */
export function isSettledAmountHeading(heading: string): boolean {
  return namesSettlement(normaliseWords(heading));
}

const namesValueDate = createMatcher('value valor valeur valuta waluty wert wertstellung rente');

/** Returns whether `heading` marks the date from which interest runs, not that of the booking. */
export function isValueDateHeading(heading: string): boolean {
  return namesValueDate(normaliseWords(heading));
}

function createWordSet(...words: string[]): Set<string> {
  return new Set(foldText(words.join(' ')).split(' '));
}

const OUT_WORDS = createWordSet(
  '- d dr db dbit debit debet debito out outflow outgoing withdrawal expense purchase sale charge',
  'fee check cheque pos atm s soll ausgang belastung lastschrift af uit cargo debe dare addebito',
  'sent ut ud meno terhelés výdaj debetas uscita saída gasto obciążenie borç расход списание 出金 支払い 支出 출금',
);
const IN_WORDS = createWordSet(
  '+ c cr crdt credit kredit credito k in inflow incoming deposit dep income refund return h haben',
  'eingang gutschrift bij abono haber avere accredito entrata entrada ingreso uznanie alacak приход',
  'received inn ind tulo jóváírás příjem kreditas пополнение 入金 收入 입금',
);

/** Returns the direction that a cell such as "DR", "Haben" or "ACH credit" names. */
export function findDirection(text: string): Direction | null {
  const words = text.length === 1 ? [foldText(text)] : normaliseWords(text).split(' ');
  if (words.length > 2) {
    return null;
  }
  // In "Debit refund" and "Credit card", the last word decides.
  const word = words.at(-1) ?? '';
  if (OUT_WORDS.has(word)) {
    return 'out';
  }
  return IN_WORDS.has(word) ? 'in' : null;
}

const namesPending = createMatcher(
  'pending processing authorisation authorization uncleared vorgemerkt offen ausstehend en_attente',
  'pendiente pendente reserv venter afventer in_behandeling non_contabilizzat oczekuj blokada',
);
const namesCancelled = createMatcher(
  'declined failed denied reverted cancel rejected void voided abgelehnt storniert refusé annul',
  'rechazad',
);

/** Returns why a row with this status has not moved money, or null when it has. */
export function findUnbookedStatus(text: string): 'pending' | 'cancelled' | null {
  const words = normaliseWords(text);
  if (namesPending(words)) {
    return 'pending';
  }
  return namesCancelled(words) ? 'cancelled' : null;
}

const OPENING_BALANCE_LABELS = createWordSet(
  'openingbalance beginningbalance startingbalance previousbalance balancebroughtforward',
  'broughtforward balanceforward balancebf anfangssaldo alterkontostand altersaldo saldovortrag',
  'soldeinitial anciensolde soldeprécédent saldoanterior saldoinicial saldoiniziale beginsaldo',
  'saldocontabileiniziale ingåendesaldo saldopoczątkowe входящийостаток 前月繰越',
);
const CLOSING_BALANCE_LABELS = createWordSet(
  'closingbalance endingbalance finalbalance balancecarriedforward carriedforward balancecf',
  'endsaldo schlusssaldo neuerkontostand neuersaldo soldefinal nouveausolde saldofinal saldofinale',
  'saldocontabilefinale eindsaldo utgåendesaldo saldokońcowe исходящийостаток',
);
const OTHER_BALANCE_LABELS = createWordSet(
  'balance availablebalance dailybalance saldo saldododia saldoatual saldodeldía tagessaldo',
  'kontostand solde',
);
const BALANCE_HINT = /bal|s ?a ?l ?d|sold|stand|forward|остаток|繰越/i;
const TRAILING_DATE = /\s(as of|as at|at|on|vom|am|per|au|al|em)\s+\d.*/;

/** Returns which balance a row with this description states, or null for a transaction. */
export function findBalanceLabel(text: string): 'opening' | 'closing' | 'other' | null {
  if (!BALANCE_HINT.test(text)) {
    return null;
  }
  const label = normaliseWords(text).replace(TRAILING_DATE, '').replace(/[\d ]/g, '');
  if (OPENING_BALANCE_LABELS.has(label)) {
    return 'opening';
  }
  if (CLOSING_BALANCE_LABELS.has(label)) {
    return 'closing';
  }
  return OTHER_BALANCE_LABELS.has(label) ? 'other' : null;
}
