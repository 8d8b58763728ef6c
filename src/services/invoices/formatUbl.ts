// UBL 2.1 under EN 16931. The schema fixes the order of elements, so the order of keys matters here.
import Big from 'big.js';
import XmlBuilder from 'fast-xml-builder';
import type {DocumentLine, Party} from '../../types/invoices';
import {formatDecimal, getMinorDigits} from '../../utils/money';
import {PrintableDocument, getVatNumber, splitAddress} from './printableDocument';
import {UblCategory, getUblCategory, isOutsideTaxScope, listUblSubtotals} from './ublTax';

/** An element's children. The builder omits those that are undefined. */
type XmlElement = Record<string, unknown>;

const NAMESPACE_PREFIX = 'urn:oasis:names:specification:ubl:schema:xsd:';
const VAT_SCHEME = {'cbc:ID': 'VAT'};
/** UN/ECE Recommendation 20: "one", a unit without a measure. */
const UNIT_CODE = 'C62';
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** The standard's codes for territories that have no ISO 3166-1 code of their own. */
const UBL_COUNTRY_CODES: Record<string, string> = {XK: '1A', AC: 'SH', TA: 'SH'};

const DOCUMENT_TYPES = {
  invoice: {root: 'Invoice', typeCode: '380', quantity: 'cbc:InvoicedQuantity'},
  creditNote: {root: 'CreditNote', typeCode: '381', quantity: 'cbc:CreditedQuantity'},
};

function createAmount(amount: number, currency: string): XmlElement {
  return {'@_currencyID': currency, '#text': formatDecimal(amount, getMinorDigits(currency))};
}

function createAddress({address, country}: Party): XmlElement {
  const [street, secondLine, ...otherLines] = splitAddress(address);
  return {
    'cbc:StreetName': street,
    'cbc:AdditionalStreetName': secondLine,
    'cac:AddressLine': otherLines.length > 0 ? {'cbc:Line': otherLines.join(', ')} : undefined,
    'cac:Country': {'cbc:IdentificationCode': UBL_COUNTRY_CODES[country] ?? country},
  };
}

function createTaxScheme(companyId: string, schemeId: 'VAT' | 'TAX'): XmlElement {
  return {'cbc:CompanyID': companyId, 'cac:TaxScheme': {'cbc:ID': schemeId}};
}

/** A tax ID that is not a VAT number, such as an EIN, is a tax registration (BT-32) and an identifier. */
function createSeller({seller, lines}: PrintableDocument): XmlElement {
  const isOutsideScope = isOutsideTaxScope(lines);
  const vatNumber = isOutsideScope ? null : getVatNumber(seller);
  const needsIdentifier = vatNumber === null && seller.registrationNumber === '';
  return {
    'cac:PartyIdentification': needsIdentifier ? {'cbc:ID': seller.taxId} : undefined,
    'cac:PostalAddress': createAddress(seller),
    'cac:PartyTaxScheme': isOutsideScope
      ? undefined
      : createTaxScheme(vatNumber ?? seller.taxId, vatNumber === null ? 'TAX' : 'VAT'),
    'cac:PartyLegalEntity': {
      'cbc:RegistrationName': seller.name,
      'cbc:CompanyID': seller.registrationNumber || undefined,
    },
    'cac:Contact':
      seller.phone || seller.email
        ? {
            'cbc:Telephone': seller.phone || undefined,
            'cbc:ElectronicMail': seller.email || undefined,
          }
        : undefined,
  };
}

function createBuyer({buyer, lines}: PrintableDocument): XmlElement {
  const vatNumber = getVatNumber(buyer);
  return {
    'cac:PostalAddress': createAddress(buyer),
    'cac:PartyTaxScheme':
      vatNumber === null || isOutsideTaxScope(lines)
        ? undefined
        : createTaxScheme(vatNumber, 'VAT'),
    'cac:PartyLegalEntity': {
      'cbc:RegistrationName': buyer.name,
      'cbc:CompanyID': vatNumber === null && buyer.taxId !== '' ? buyer.taxId : undefined,
    },
    'cac:Contact': buyer.email ? {'cbc:ElectronicMail': buyer.email} : undefined,
  };
}

function createTaxCategory({id, percent}: UblCategory, exemptionReason?: string): XmlElement {
  return {
    'cbc:ID': id,
    'cbc:Percent': percent,
    'cbc:TaxExemptionReason': exemptionReason,
    'cac:TaxScheme': VAT_SCHEME,
  };
}

function createTaxTotal({lines, taxTotal, currency}: PrintableDocument): XmlElement {
  return {
    'cbc:TaxAmount': createAmount(taxTotal, currency),
    'cac:TaxSubtotal': listUblSubtotals(lines).map(subtotal => ({
      'cbc:TaxableAmount': createAmount(subtotal.net, currency),
      'cbc:TaxAmount': createAmount(subtotal.tax, currency),
      'cac:TaxCategory': createTaxCategory(subtotal, subtotal.exemptionReason),
    })),
  };
}

function createMonetaryTotal({subtotal, total, paid, currency}: PrintableDocument): XmlElement {
  return {
    'cbc:LineExtensionAmount': createAmount(subtotal, currency),
    'cbc:TaxExclusiveAmount': createAmount(subtotal, currency),
    'cbc:TaxInclusiveAmount': createAmount(total, currency),
    'cbc:PrepaidAmount': paid > 0 ? createAmount(paid, currency) : undefined,
    'cbc:PayableAmount': createAmount(total - paid, currency),
  };
}

/** BR-27 forbids a negative price, so a discount has a negative quantity. */
function getQuantity({qty, unitPrice}: DocumentLine): string {
  return unitPrice < 0 ? new Big(qty).neg().toFixed() : qty;
}

function createLines({lines, currency}: PrintableDocument, quantityName: string): XmlElement[] {
  const isOutsideScope = isOutsideTaxScope(lines);
  return lines.map((line, index) => ({
    'cbc:ID': index + 1,
    [quantityName]: {'@_unitCode': UNIT_CODE, '#text': getQuantity(line)},
    'cbc:LineExtensionAmount': createAmount(line.lineNet, currency),
    'cac:Item': {
      'cbc:Name': line.description,
      'cac:ClassifiedTaxCategory': createTaxCategory(getUblCategory(line, isOutsideScope)),
    },
    'cac:Price': {'cbc:PriceAmount': createAmount(Math.abs(line.unitPrice), currency)},
  }));
}

/** BR-CL-08 reads the text between a note's first two "#" as a subject code; AAI is "general". */
function formatNote(notes: string): string | undefined {
  return notes.includes('#') ? `#AAI#${notes}` : notes.trim() || undefined;
}

/** Returns the XML of an issued invoice or credit note that has no `listUblProblems`. */
export function formatUbl(printable: PrintableDocument): string {
  const {creditedInvoice, seller} = printable;
  const isInvoice = printable.kind === 'invoice';
  const {root, typeCode, quantity} = DOCUMENT_TYPES[isInvoice ? 'invoice' : 'creditNote'];
  const content: XmlElement = {
    '@_xmlns': `${NAMESPACE_PREFIX}${root}-2`,
    '@_xmlns:cac': `${NAMESPACE_PREFIX}CommonAggregateComponents-2`,
    '@_xmlns:cbc': `${NAMESPACE_PREFIX}CommonBasicComponents-2`,
    'cbc:CustomizationID': 'urn:cen.eu:en16931:2017',
    'cbc:ID': printable.number,
    'cbc:IssueDate': printable.issueDate,
    'cbc:DueDate': isInvoice ? printable.dueDate : undefined,
    [`cbc:${root}TypeCode`]: typeCode,
    'cbc:Note': formatNote(printable.notes),
    'cbc:DocumentCurrencyCode': printable.currency,
    'cbc:BuyerReference': printable.reference.trim() || undefined,
    'cac:BillingReference': creditedInvoice
      ? {
          'cac:InvoiceDocumentReference': {
            'cbc:ID': creditedInvoice.number,
            'cbc:IssueDate': creditedInvoice.issueDate,
          },
        }
      : undefined,
    'cac:AccountingSupplierParty': {'cac:Party': createSeller(printable)},
    'cac:AccountingCustomerParty': {'cac:Party': createBuyer(printable)},
    'cac:PaymentTerms':
      isInvoice && seller.paymentDetails ? {'cbc:Note': seller.paymentDetails} : undefined,
    'cac:TaxTotal': createTaxTotal(printable),
    'cac:LegalMonetaryTotal': createMonetaryTotal(printable),
    [`cac:${root}Line`]: createLines(printable, quantity),
  };
  return new XmlBuilder({ignoreAttributes: false, format: true})
    .build({'?xml': {'@_version': '1.0', '@_encoding': 'UTF-8'}, [root]: content})
    .replace(NON_XML_CHARACTERS, '');
}
