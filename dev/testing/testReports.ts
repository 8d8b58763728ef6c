import {ReportRequest, buildReport} from '../../src/services/reports/buildReport';
import type {Report} from '../../src/services/reports/report';
import type {ReportId} from '../../src/services/reports/reportDefinitions';
import {requireValue} from '../../src/utils/collections';
import {createFormatter} from '../../src/utils/formatter';
import type {TestBooks} from './testBooks';

export const TEST_FORMATTER = createFormatter('en-GB', 'GBP');

/** Builds a report of this month on the cash basis, with `request` applied. */
export function buildTestReport(
  {database}: Pick<TestBooks, 'database'>,
  reportId: ReportId,
  request: Partial<ReportRequest> = {},
): Promise<Report> {
  const defaults = {reportId, period: 'thisMonth', basis: 'cash', isCompared: false} as const;
  return database.read(session => buildReport(session, TEST_FORMATTER, {...defaults, ...request}));
}

/** Returns each row of a section as its label followed by its amounts. */
export function listSectionRows(report: Report, title: string): (string | number)[][] {
  const section = report.sections.find(candidate => candidate.title === title);
  return requireValue(section, `The section "${title}"`).rows.map(row => [
    row.label,
    ...row.figures.map(figure => figure.amount),
  ]);
}
