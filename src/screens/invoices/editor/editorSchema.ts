import {z} from 'zod';
import {createAmountSchema} from '../../../components/forms/amountSchema';
import type {EditorData} from '../../../services/invoices/documentDetail';
import type {Schedule} from '../../../types/invoices';
import {IsoDate, addDays} from '../../../utils/dates';
import type {Formatter} from '../../../utils/formatter';
import {DRAFT_PROBLEMS} from '../describeInvoiceError';
import {EditorValues, isBlankLine, parseQuantity} from './editorValues';

type FieldProblem = [path: (string | number)[], message: string | undefined | false];

function listLineProblems({lines}: EditorValues, formatter: Formatter): FieldProblem[] {
  const priceSchema = createAmountSchema(formatter, 'any');
  const hasContent = !lines.every(isBlankLine);
  const quantityExample = formatter.formatDecimalInput('2.5');
  return lines.flatMap((line, index): FieldProblem[] =>
    hasContent && isBlankLine(line)
      ? []
      : [
          [
            ['lines', index, 'description'],
            !line.description.trim() && DRAFT_PROBLEMS.noDescription,
          ],
          [
            ['lines', index, 'qty'],
            !Number(parseQuantity(line.qty, formatter)) &&
              `Enter a quantity above zero, such as ${quantityExample}.`,
          ],
          [
            ['lines', index, 'unitPrice'],
            priceSchema.safeParse(line.unitPrice).error?.issues[0]?.message,
          ],
        ],
  );
}

function listScheduleProblems(
  {issueDate, endDate}: EditorValues,
  schedule: Schedule | null,
  formatter: Formatter,
  today: IsoDate,
): FieldProblem[] {
  const earliestDate = schedule?.lastDate ? addDays(schedule.lastDate, 1) : today;
  return [
    [
      ['issueDate'],
      issueDate < earliestDate && `Choose ${formatter.formatDate(earliestDate)} or later.`,
    ],
    [
      ['endDate'],
      endDate !== null && endDate < issueDate && 'It would end before the next invoice.',
    ],
  ];
}

/** Checks that the form can be issued, or started when it is a template. */
export function createEditorSchema(
  {kind, schedule}: EditorData,
  formatter: Formatter,
  today: IsoDate,
): z.ZodType<EditorValues, EditorValues> {
  return z.custom<EditorValues>().superRefine((values, context) => {
    const problems: FieldProblem[] = [
      [['customerId'], values.customerId === null && DRAFT_PROBLEMS.noCustomer],
      [['dueDate'], values.dueDate < values.issueDate && DRAFT_PROBLEMS.dueBeforeIssue],
      ...listLineProblems(values, formatter),
      ...(kind === 'repeating' ? listScheduleProblems(values, schedule, formatter, today) : []),
    ];
    for (const [path, message] of problems) {
      if (message) {
        context.addIssue({code: 'custom', path, message});
      }
    }
  });
}
