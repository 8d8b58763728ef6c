import type {Session} from '../../database/database';
import type {Basis} from '../../types';
import type {DateRange} from '../../utils/dates';
import type {Formatter} from '../../utils/formatter';
import {findLedgerRange} from '../ledger/ledgerTotals';
import {ReferenceData, loadReferenceData} from '../settings/referenceData';
import {comparePeriods} from './comparePeriods';
import {Comparison, Period, getDateComparison, getPeriodComparison, resolvePeriod} from './periods';
import type {Report, ReportContext} from './report';
import {REPORT_DEFINITIONS, ReportDefinition, ReportId} from './reportDefinitions';
import {TAX_DISCLAIMER} from './taxDisclaimer';

export const BASIS_LABELS: Record<Basis, string> = {cash: 'Cash basis', accrual: 'Accrual basis'};

export interface ReportRequest {
  reportId: ReportId;
  /** A report at a date uses the period's last day. */
  period: Period;
  basis: Basis;
  isCompared: boolean;
}

export async function loadPeriodRange(
  session: Session,
  {business}: ReferenceData,
  period: Period,
): Promise<DateRange> {
  const ledgerRange = period === 'allTime' ? await findLedgerRange(session) : null;
  return resolvePeriod(period, {today: session.today, fiscalYearStart: business, ledgerRange});
}

function getComparison(definition: ReportDefinition, {range, session}: ReportContext): Comparison {
  return definition.dateComparisonUnit
    ? getDateComparison(range.to, definition.dateComparisonUnit)
    : getPeriodComparison(range, session.today);
}

function listNotes(
  {dateComparisonUnit, statesTax}: ReportDefinition,
  {formatter, reference, basis}: ReportContext,
  comparison: Comparison | null,
): string[] {
  return [
    comparison && `Previous figures are for ${formatter.formatDateRange(comparison.range)}.`,
    dateComparisonUnit && basis === 'cash' && 'The cash basis leaves out unpaid invoices.',
    !statesTax &&
      !dateComparisonUnit &&
      reference.business.isTaxRegistered &&
      'Amounts leave out tax that you collect or reclaim.',
    statesTax && TAX_DISCLAIMER,
  ].filter(note => typeof note === 'string');
}

export async function buildReport(
  session: Session,
  formatter: Formatter,
  request: ReportRequest,
): Promise<Report> {
  const definition = REPORT_DEFINITIONS[request.reportId];
  const reference = await loadReferenceData(session);
  const periodRange = await loadPeriodRange(session, reference, request.period);
  const isAtDate = definition.dateComparisonUnit !== undefined;
  const range = isAtDate ? {from: periodRange.to, to: periodRange.to} : periodRange;
  const basis = definition.isAccrualOnly ? 'accrual' : request.basis;
  const context = {session, reference, formatter, basis, range};

  const content = await definition.build(context);
  const comparison = request.isCompared ? getComparison(definition, context) : null;
  const previous = comparison && (await definition.build({...context, range: comparison.range}));
  const comparedContent = previous ? comparePeriods(content, previous) : content;
  return {
    ...comparedContent,
    sections: comparedContent.sections.filter(({rows, total}) => rows.length > 0 || total),
    title: definition.title,
    businessName: reference.business.name,
    currency: reference.business.currency,
    country: reference.business.country,
    range,
    scopeLabel: `${isAtDate ? 'At ' : ''}${formatter.formatDateRange(range)} · ${BASIS_LABELS[basis]}`,
    comparison,
    isRiseGood: definition.isRiseGood,
    notes: listNotes(definition, context, comparison),
  };
}
