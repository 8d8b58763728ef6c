// The general words that banks write around a payee's name, in lower case without accents or
// punctuation. No entry is a merchant.

function createWordSet(...lines: string[]): Set<string> {
  return new Set(
    lines
      .join(' ')
      .split(' ')
      .map(word => word.replace('_', ' ')),
  );
}

/** Words with which a bank starts its description of how a payment was made. */
export const OPENING_WORDS = createWordSet(
  'ach bacs bgc cb checkcard chkcard contactless crd dbt dd ddr deb debit eftpos etransfer faster',
  'fpi fpo idp imps interac neft payment pos purchase pymt recurring tfr upi vis zelle',
  'dauerauftrag gutschrift kartenzahlung lastschrift sepa sepabasislastschrift sepalastschrift',
  'sepauberweisung uberweisung carte paiement prelevement prlv recu vir virement compra debito',
  'enviado pago recebido recibo tarj bonifico pagamento betaalpas betaling incasso kortkop varekjøp',
);
/** Words that are boilerplate only next to other boilerplate: "Direct Debit" but "Direct Line". */
export const CONTEXT_WORDS = createWordSet(
  'apple authorised authorized automated bank bea bill card check credit direct facture giro google',
  'inst mastercard movil online order pay payments pix receipt retail standing transfer visa',
  'withdrawal',
);
export const TWO_WORD_PHRASES = createWordSet(
  'apple_pay automated_credit bank_giro bank_transfer credit_card debit_card direct_credit',
  'faster_payments giro_credit google_pay online_transfer payments_receipt standing_order vir_inst',
);
export const PREPOSITIONS = createWordSet('at from on to via en no par tramite');
/** Labels that are boilerplate when a number follows them. */
export const NUMBER_LABELS = createWordSet(
  'account acct card cd check cheque chk chq id inv invoice mandate n no nr on rate sav transaction',
  'carta carte del du el kdnr ore rg tarjeta',
);
/** Everything from one of these to the end is a reference or a greeting. */
export const REFERENCE_WORDS = createWordSet(
  'ref reference referenz conf ech ending eref motif mref sagt',
);
/** Payment types and currencies that follow the name. */
export const TRAILING_CODES = createWordSet(
  'bcc bgc cb clp cpm dd ddr fp recurring sto aud cad eur gbp usd',
);
export const MONTH_WORDS = createWordSet(
  'jan feb mar apr may jun jul aug sep sept oct nov dec january february march april june july',
  'august september october november december',
);
/** Words that one bank writes and another omits, so that they are no part of `normPayee`. */
export const OPTIONAL_WORDS = createWordSet('and ltd limited llc inc plc gmbh llp pty');

/** Words that stay in lower case inside a name. */
export const MINOR_WORDS = createWordSet('and at de du et for in of on the to und van von');
/** Words that look like abbreviations, having two letters or no vowel, but take title case. */
export const SHORT_WORDS = createWordSet(
  'al at by co da de di do dr du el go in la le ltd mr mrs ms my no of on rd st to up we',
);
/** Abbreviations that look like words: taxes, public bodies and countries. */
export const ACRONYMS = createWordSet('atm ato cra dvla irs iva paye tva usa usps vat');

/** Payment processors, whose name precedes the merchant's and an asterisk. */
export const PROCESSOR_PREFIX =
  /(^|\s)(sq|sqr|tst|sp|pp|paypal|zettle_?|ztl|iz|sumup|ccv|crv|int|in|wpy|py|nya|dnh|fs|msp)\s*\*\s*/i;
/** Openings that contain an amount, a reference or ordinary words. */
export const OPENING_PHRASE =
  /^(card transaction of .* issued by|faster payments receipt ref\b.* from|point of sale) /i;
/** The field labels of a US ACH record, and the fields from the account holder's name onwards. */
export const ACH_FIELDS =
  /\b(orig co name|desc date|co entry descr|des|(orig |ppd |web |ccd |ind )?id|eed):|\b(sec|trace#):\S*|\b(indn|ind name|value date):.*/gi;
