import type {InvoiceSettings} from '../../types/invoices';
import type {Formatter} from '../../utils/formatter';
import {DOCUMENT_NAMES} from './documentNames';
import {getOutstanding} from './outstanding';
import type {PrintableDocument} from './printableDocument';

export interface MailText {
  subject: string;
  body: string;
}

export const PLACEHOLDER_NAMES = ['customer', 'number', 'amount', 'due date', 'business'] as const;

export type PlaceholderValues = Record<(typeof PLACEHOLDER_NAMES)[number], string>;

const PLACEHOLDER_PATTERN = /\{([^{}]*)\}/g;

function isPlaceholderName(name: string): name is keyof PlaceholderValues {
  return PLACEHOLDER_NAMES.some(knownName => knownName === name);
}

/** Returns the first word in braces that is not a placeholder, such as "{amont}". */
export function findUnknownPlaceholder(template: string): string | undefined {
  return template.match(PLACEHOLDER_PATTERN)?.find(text => !isPlaceholderName(text.slice(1, -1)));
}

export function fillTemplate(template: string, values: PlaceholderValues): string {
  return template.replace(PLACEHOLDER_PATTERN, (text, name: string) =>
    isPlaceholderName(name) ? values[name] : text,
  );
}

export function createReminderText(
  invoice: PrintableDocument,
  {reminderSubject, reminderBody}: InvoiceSettings,
  formatter: Formatter,
): MailText {
  const values: PlaceholderValues = {
    customer: invoice.buyer.name,
    number: invoice.number ?? '',
    amount: formatter.formatMoney(getOutstanding(invoice)),
    'due date': formatter.formatDate(invoice.dueDate, 'long'),
    business: invoice.seller.name,
  };
  return {subject: fillTemplate(reminderSubject, values), body: fillTemplate(reminderBody, values)};
}

/** Returns the mail that accompanies a document when it is first sent. */
export function createCoverText(printable: PrintableDocument, formatter: Formatter): MailText {
  const {kind, number, buyer, seller} = printable;
  const name = DOCUMENT_NAMES[kind];
  const dueDate = formatter.formatDate(printable.dueDate, 'long');
  const sentences = [
    `${name} ${number} for ${formatter.formatMoney(printable.total)} is attached.`,
  ];
  if (kind === 'quote') {
    sentences.push(`It is valid until ${dueDate}.`);
  } else if (kind === 'invoice' && getOutstanding(printable) > 0) {
    sentences.push(`Payment is due by ${dueDate}.`);
  }
  return {
    subject: `${name} ${number} from ${seller.name}`,
    body: `Hello ${buyer.name},\n\n${sentences.join(' ')}\n\nKind regards,\n${seller.name}`,
  };
}
