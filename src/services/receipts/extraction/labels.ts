// The words that give a row's amount its meaning, in English, German, French, Spanish, Italian and
// Dutch. Character classes such as [l1i] accept the recognisers' usual confusions.
import {foldText} from '../../../utils/text';

export type AmountRole =
  | 'other'
  | 'change'
  | 'discount'
  | 'rounding'
  | 'tip'
  | 'net'
  | 'subtotal'
  | 'tax'
  | 'due'
  | 'total'
  | 'cash'
  | 'card';

/** A label in lower case without accents, digits and punctuation. */
export interface Label {
  /** Separated by single spaces. */
  words: string;
  /** Without spaces, which recognisers insert and omit freely. */
  letters: string;
}

export function createLabel(text: string): Label {
  const words = foldText(text)
    .replace(/([a-z])0(?=[a-z])/g, '$1o')
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .replace(/[^a-z]+/g, ' ')
    .trim();
  return {words, letters: words.replaceAll(' ', '')};
}

/** Matches `fragments` anywhere in a label, and `wholeWords` only as words. Both are patterns. */
export function createLabelTest(fragments: string, wholeWords = ''): (label: Label) => boolean {
  const fragmentPattern = new RegExp(fragments.trim().split(/\s+/).join('|'));
  const wordPattern = new RegExp(`\\b(?:${wholeWords.trim().split(/\s+/).join('|')})\\b`);
  return ({words, letters}) =>
    fragmentPattern.test(letters) || (wholeWords !== '' && wordPattern.test(words));
}

const TAX = '(?:tax|vat|[ghpq]st|sst|mwst|ust|tva|iva|btw)';

export const mentionsTax = createLabelTest(
  `tax(?!i(?!n)) m[wu]st steuer impuesto imposta belasting (?:total|incl?|of|add)${TAX}
   ^(?:vat|gst|tva|btw) (?:vat|gst|tva|btw)$`,
  `${TAX} tps tvq igic ta[kxy] [yu]at`,
);

const mentionsTotal = createLabelTest(
  't[o0]ta[l1i] tota$ ^.?otal t.tal to.al totaal summe gesamt ^somme ^nett?(?:amt|amount)',
  'tota tot ttl ttc',
);

const includesTax = createLabelTest(`in[ck]l (?:inc|with|after|mit|con|avec)${TAX} ttc`, 'inc');

/** "Total includes VAT of 1.67" states the tax, where "Total including VAT" states the total. */
const statesIncludedTax = createLabelTest(
  `${TAX}(?:included|inclin|of$) davon enthalten dont dicui waarvan`,
);

/** Tried in order, so that "total savings" is a discount and "cash change" is change. */
const ROLE_TESTS: [AmountRole, (label: Label) => boolean][] = [
  [
    'other',
    createLabelTest(
      `qty quantity (?:total|of)items?$ itemcount anzahl points punkte puntos suggest eligible
       (?:remaining|previous|new|card|available)balance cashback exchangerate`,
    ),
  ],
  [
    'change',
    createLabelTest(
      'chan[gq]e ruckgeld zuruck wechselgeld rendu monnaie cambio devolucion wisselgeld terug retour',
      'resto ^chg ^cg',
    ),
  ],
  [
    'due',
    createLabelTest(
      `grandtota (?:after|with)(?:adj|round|disc) rounded totalround(?!ing) (?:amount|amt|total|payment|balance)due
       payable topay zuzahlen zahlbetrag endbetrag apayer apagar dapagare complessivo tebetalen
       round(?:ing)?total total(?:incl[a-z]*|with)(?:service|tip|gratuity|rounding)`,
      '^due',
    ),
  ],
  [
    'discount',
    createLabelTest(
      'discoun saving saved yousave coupon rabatt gespart remise descuento ahorro sconto korting voordeel',
      'disc promo',
    ),
  ],
  [
    'rounding',
    createLabelTest(
      'rounding roundadj rundung arrondi redondeo arrotond afronding',
      'rnd round adj',
    ),
  ],
  [
    'tip',
    createLabelTest(
      'gratuity servicech servicefee s(?:vc|rv|erv)ch trinkgeld pourboire propina mancia coperto servizio ^tip',
      'tips? fooi service(?!.tax) grat',
    ),
  ],
  [
    'net',
    createLabelTest(
      `excl exkl (?:before|pre|ex|ohne|sin|hors)${TAX} taxable netto(?!tal) imponib totalht`,
      'ht neto base',
    ),
  ],
  [
    'subtotal',
    createLabelTest(
      'su[bh].?t[ou]t s.btota zwischensumme soustotal parziale itemtotal',
      'sttl subttl ^sub',
    ),
  ],
];

const isCash = createLabelTest(
  'cash(?!ier) tender bargeld barzahlung gegeben especes efectivo entregado contant',
  '^bar received accepted ^pay',
);

const isCard = createLabelTest(
  `visa master maestro amex americanexpress discover debit credit card kredit karte tarjeta bancontact
   bancomat eftpos contactless payment paid zahlung bezahlt paiement pagamento pagato betaald
   ^(?:amount|betrag|montant|importe|importo|bedrag|balance|charge|sale|purchase)(?:eur|gbp|usd|rm)?$`,
  'm.?c ec cb pin pinnen carte carta',
);

export function getAmountRole(label: Label): AmountRole | null {
  const role = ROLE_TESTS.find(([, matchesLabel]) => matchesLabel(label))?.[0];
  if (role) {
    return role;
  }
  const isTotal = mentionsTotal(label) && !/tender|accepted|received/.test(label.letters);
  if (mentionsTax(label)) {
    const isGross = includesTax(label) && !statesIncludedTax(label);
    return isGross && (isTotal || /amount|amt|sales/.test(label.letters)) ? 'total' : 'tax';
  }
  if (isTotal) {
    return 'total';
  }
  if (isCash(label)) {
    return 'cash';
  }
  return isCard(label) ? 'card' : null;
}
