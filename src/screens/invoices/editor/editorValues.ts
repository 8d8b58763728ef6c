// Converts between a draft and the text of the editor's fields.
import type {EditorData} from '../../../services/invoices/documentDetail';
import {DraftInput, copyContent} from '../../../services/invoices/drafts';
import type {LineInput} from '../../../services/invoices/pricing';
import {ScheduleInput, getOccurrenceAfter} from '../../../services/invoices/repeatingInvoices';
import {
  ReferenceData,
  getCategoryByKey,
  listActive,
} from '../../../services/settings/referenceData';
import type {Schedule} from '../../../types/invoices';
import {IsoDate, addDays} from '../../../utils/dates';
import type {Formatter} from '../../../utils/formatter';
import {negateAmount} from '../../../utils/money';

interface LineValues extends Omit<LineInput, 'unitPrice'> {
  unitPrice: string;
  /** Negates the price, because a phone's decimal keypad has no minus key. */
  isDiscount: boolean;
}

export interface EditorValues extends ScheduleInput {
  customerId: number | null;
  issueDate: IsoDate;
  dueDate: IsoDate;
  reference: string;
  notes: string;
  lines: LineValues[];
}

const QUANTITY_PATTERN = /^\d{1,9}(\.\d{1,6})?$/;
const QUOTE_VALIDITY_DAYS = 30;
const DEFAULT_FREQUENCY: Schedule['frequency'] = 'monthly';

export function parseQuantity(text: string, formatter: Formatter): string | null {
  const decimal = formatter.parseDecimalInput(text);
  return decimal !== null && QUANTITY_PATTERN.test(decimal) ? decimal : null;
}

export function convertToLineValues(line: LineInput, formatter: Formatter): LineValues {
  const {description, unitPrice, categoryId, taxCodeId} = line;
  return {
    description,
    qty: formatter.formatDecimalInput(line.qty),
    unitPrice: unitPrice === 0 ? '' : formatter.formatAmountInput(Math.abs(unitPrice)),
    isDiscount: unitPrice < 0,
    categoryId,
    taxCodeId,
  };
}

/** Text that is not a number counts as zero, so that any state of the form can be saved as a draft. */
export function convertToLineInput(values: LineValues, formatter: Formatter): LineInput {
  const price = formatter.parseAmountInput(values.unitPrice) ?? 0;
  return {
    description: values.description.trim(),
    qty: parseQuantity(values.qty, formatter) ?? '0',
    unitPrice: values.isDiscount ? negateAmount(Math.abs(price)) : price,
    categoryId: values.categoryId,
    taxCodeId: values.taxCodeId,
  };
}

export function isBlankLine({description, unitPrice}: LineValues): boolean {
  return description.trim() === '' && unitPrice.trim() === '';
}

/** A new line continues the category and tax code of `previousLine`, or else has those of Sales. */
export function createBlankLine(reference: ReferenceData, previousLine?: LineValues): LineValues {
  const sales = getCategoryByKey(reference, 'sales');
  const activeIncome = listActive(reference.categories).find(({type}) => type === 'income');
  const category = sales.archived ? (activeIncome ?? sales) : sales;
  const {categoryId, taxCodeId} = previousLine ?? {
    categoryId: category.id,
    taxCodeId: category.defaultTaxCodeId,
  };
  return {description: '', qty: '1', unitPrice: '', isDiscount: false, categoryId, taxCodeId};
}

/** A template that copies an invoice starts on that invoice's next monthly date after today. */
function getRepeatDate({issueDate}: DraftInput, today: IsoDate): IsoDate {
  const recurrence = {frequency: DEFAULT_FREQUENCY, anchorDate: issueDate};
  return getOccurrenceAfter(recurrence, issueDate > today ? issueDate : today);
}

export function createInitialValues(
  {kind, source, schedule, paymentTermDays}: EditorData,
  context: {reference: ReferenceData; formatter: Formatter; today: IsoDate; isNew: boolean},
): EditorValues {
  const {reference, formatter, today} = context;
  const content =
    source && context.isNew ? copyContent(source, getRepeatDate(source, today)) : source;
  const lines = content?.lines.map(line => convertToLineValues(line, formatter)) ?? [];
  const termDays = kind === 'quote' ? QUOTE_VALIDITY_DAYS : paymentTermDays;
  return {
    customerId: content?.customerId ?? null,
    issueDate: content?.issueDate ?? today,
    dueDate: content?.dueDate ?? addDays(today, termDays),
    reference: content?.reference ?? '',
    notes: content?.notes ?? '',
    lines: lines.length > 0 ? lines : [createBlankLine(reference)],
    frequency: schedule?.frequency ?? DEFAULT_FREQUENCY,
    endDate: schedule?.endDate ?? null,
  };
}

export function convertToDraftInput(
  values: EditorValues,
  {kind, origin}: EditorData,
  formatter: Formatter,
): DraftInput & ScheduleInput {
  return {
    ...values,
    kind,
    originId: origin?.id ?? null,
    lines: values.lines
      .filter(line => !isBlankLine(line))
      .map(line => convertToLineInput(line, formatter)),
  };
}
