// Tells the kinds of text in a receipt's heading apart, by general words and by form.
import {createLabel, createLabelTest} from './labels';

export const hasLegalForm = createLabelTest(
  'sdnbhd berhad enterprise trading gmbh limited ltd$ company$ corporation',
  'ltd llc llp inc plc bhd pty sarl sas srl snc spa sl sa$ bv nv ag kg ohg s.b',
);
export const hasTradeWord = createLabelTest(
  `restaura restoran ristorante pizzeria trattoria cafe coffee bakery backerei boulangerie market markt
   pharma apotheke hardware hotel grill kitchen bistro stationer bookstore`,
  'mart shop bar pub deli diner',
);
export const hasAddressWord = createLabelTest(
  'street$ strasse str$ avenue boulevard blvd road$ highway jalan taman straat platz floor',
  String.raw`st rd ave hwy suite unit lot jln rue calle avda plaza via piazza drive lane place square
   \w*(?:weg|allee|gasse|laan)`,
);
/** Words of document titles, greetings, contact details and founding dates. */
const hasDocumentWord = createLabelTest(
  `invoice receipt rechnung quittung beleg kassenbon factur scontrino ricevuta documento kassabon
   proofofpurchase duplica reprint cardholder ^original$ welcome thank willkommen danke vielendank
   bienven benvenut welkom merci gracias grazie bedankt cashier survey feedback chance openinghours
   offnungszeit manager www http regno companyno ^gst ^vat terminal ^tel(?:no|nr)?$ dinein takeout
   ^visa mastercard ^free(?:delivery|parking|wifi) ^(?:store|station|branch|filiale|sale)$`,
  `tel fax ^date ^time$ you ihre? votre please com gst ust fact siret nif cif wifi copia copie kopie
   merchant ^(?:est|dal|seit)$ since$ depuis$ desde$ sinds$`,
);
/** Words that tills print and that names also contain: "Table 4" but "The Kitchen Table". */
const hasTillWord = createLabelTest(
  'ticket customer copy server order guest table total phone takeaway ^cash',
  'your ^open',
);

const POSTCODE_PATTERN = /\b\d{4,5} ?[a-z]{3}|[a-z]{2} ?\d{5}|, ?[A-Z]{2}$|\d\d ?\d[A-Z]{2}\b/i;
const HOUSE_NUMBER_PATTERN = /^(?:no\W*)?\d+[a-z]?[ ,-]|^\d\d|[a-z.,] ?\d{1,3}[a-z]?$/i;
/** "Studio 54" and "7-Eleven". */
const NUMBERED_NAME_PATTERN = /^(?:\p{L}+ \d\d?|\d-\p{L}+)$/u;
/** Slogans have several words in lower case, where names have capitals, or end a sentence. */
const SLOGAN_PATTERN = / \p{Ll}\S{2,} (?:\S+ )?\p{Ll}\S{2,}|\p{L}{4}[.!] .*[.!]$|\p{L}{6}[.!]$/u;

export function isAddress(text: string): boolean {
  return (
    POSTCODE_PATTERN.test(text) ||
    HOUSE_NUMBER_PATTERN.test(text) ||
    (hasAddressWord(createLabel(text)) && /\d/.test(text))
  );
}

/** Returns whether `text` has the form of a street and number but no town follows in `nextText`. */
export function isNumberedName(text: string, nextText: string): boolean {
  const label = createLabel(text);
  return (
    NUMBERED_NAME_PATTERN.test(text) &&
    !hasAddressWord(label) &&
    !hasTillWord(label) &&
    !POSTCODE_PATTERN.test(nextText)
  );
}

export function isSlogan(text: string): boolean {
  return SLOGAN_PATTERN.test(text);
}

/** Returns whether any till could print `text`. An address in `nextText` is evidence of a name. */
export function isBoilerplate(text: string, nextText = ''): boolean {
  const label = createLabel(text);
  if (hasDocumentWord(label)) {
    return true;
  }
  if (!hasTillWord(label)) {
    return false;
  }
  const words = label.words.split(' ');
  const hasOwnWord = words.some(word => word.length > 2 && !hasTillWord(createLabel(word)));
  return !(hasOwnWord && !/\d/.test(text) && isAddress(nextText));
}
