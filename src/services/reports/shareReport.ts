import {CACHE_DIRECTORY, FileStore} from '../../platform/files';
import {Pdf, getPaperSize} from '../../platform/pdf';
import type {Sharing} from '../../platform/sharing';
import type {Formatter} from '../../utils/formatter';
import {sanitiseFileName} from '../../utils/text';
import {formatReportCsv} from './formatReportCsv';
import {formatReportHtml} from './formatReportHtml';
import type {Report} from './report';

export type ReportFormat = 'csv' | 'pdf';

const REPORTS_DIRECTORY = `${CACHE_DIRECTORY}/reports`;
const MIME_TYPES = {csv: 'text/csv', pdf: 'application/pdf'};

/** Writes `report` to the cache and opens the share sheet. A failed write leaves no file. */
export async function shareReport(
  {files, pdf, sharing}: {files: FileStore; pdf: Pdf; sharing: Sharing},
  formatter: Formatter,
  report: Report,
  format: ReportFormat,
): Promise<void> {
  const {from, to} = report.range;
  const dates = from === to ? to : `${from} to ${to}`;
  const path = `${REPORTS_DIRECTORY}/${sanitiseFileName(`${report.title} ${dates}`)}.${format}`;
  try {
    if (format === 'csv') {
      await files.write(path, formatReportCsv(report, formatter));
    } else {
      await pdf.renderPdf(formatReportHtml(report, formatter), getPaperSize(report.country), path);
    }
  } catch (error) {
    await files.remove(path);
    throw error;
  }
  await sharing.shareFile({path, mimeType: MIME_TYPES[format]});
}
