// The shape that every report has. One screen frame and one exporter render it.
import type {Session} from '../../database/database';
import type {Basis} from '../../types';
import type {ChartData} from '../../types/chartData';
import type {DateRange, IsoDate} from '../../utils/dates';
import type {Formatter} from '../../utils/formatter';
import type {PostingFilter} from '../ledger/postingFilter';
import type {ReferenceData} from '../settings/referenceData';
import type {Comparison} from './periods';

/** The records that add up to a figure. */
export type FigureSource =
  | {kind: 'postings'; filter: PostingFilter; sign: 1 | -1}
  | {kind: 'openInvoices'; asOf: IsoDate; invoiceIds: number[]}
  | {kind: 'invoice'; invoiceId: number};

export interface Figure {
  amount: number;
  /** Null when no record contributes. */
  source: FigureSource | null;
  /** The same figure in the compared period. */
  previous?: Figure;
}

export interface ReportRow {
  /** Identifies the row within its section, also across periods. */
  key: string;
  label: string;
  detail?: string;
  icon?: string;
  color?: string;
  /** The row's part of the section's positive amounts, 0 to 1. */
  share?: number;
  /** One figure for each column of the section. */
  figures: Figure[];
}

export interface ReportSection {
  title: string;
  columns: string[];
  rows: ReportRow[];
  total?: ReportRow;
  /** The screen folds the rows after this many into one. Exports hold every row. */
  previewRowCount?: number;
  /** Set when the rows of two periods do not correspond, so that only the total is compared. */
  isTotalOnlyCompared?: boolean;
}

export interface SummaryLine {
  label: string;
  color: string;
  figure: Figure;
}

export interface ReportContent {
  headline: {label: string; figure: Figure};
  chart: ChartData;
  /** The chart's legend, with the total of each series. */
  summaryLines: SummaryLine[];
  sections: ReportSection[];
  isEmpty: boolean;
  /** Whether the report includes money that still needs a category. */
  hasUncategorised: boolean;
}

export interface ReportContext {
  session: Session;
  reference: ReferenceData;
  formatter: Formatter;
  basis: Basis;
  /** A report at a date reads only `to`. */
  range: DateRange;
}

export interface Report extends ReportContent {
  title: string;
  businessName: string;
  currency: string;
  country: string;
  range: DateRange;
  /** The period or date, and the basis: "March 2027 · Cash basis". */
  scopeLabel: string;
  comparison: Comparison | null;
  isRiseGood?: boolean;
  /** Sentences that qualify the figures, on screen and in both exports. */
  notes: string[];
}
