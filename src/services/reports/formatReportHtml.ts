import type {Formatter} from '../../utils/formatter';
import {Html, createPrintDocument, html} from '../../utils/html';
import {CHART_STYLES, renderChart} from './renderChart';
import type {Report} from './report';
import {ReportTable, TableRow, listReportTables} from './reportTables';

const STYLES = `
  header { display: flex; justify-content: space-between; align-items: flex-end; gap: 24pt;
    padding-bottom: 12pt; border-bottom: 2pt solid #1976d2; }
  h1 { margin: 2pt 0; font-size: 20pt; }
  p { margin: 0; }
  .business { color: #1565c0; font-weight: 600; }
  .secondary { color: #666666; font-size: 9pt; font-weight: 400; }
  .headline { font-size: 18pt; font-weight: 700; }
  table { margin-top: 16pt; }
  th, td { padding: 3.5pt 6pt; text-align: left; vertical-align: top; overflow-wrap: anywhere; }
  th { background: #e3f2fd; color: #1565c0; font-size: 9pt; }
  td { border-bottom: 0.5pt solid #e8e8e8; }
  .amount { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  th.amount { width: 78pt; white-space: normal; overflow-wrap: normal; }
  .total td { border-bottom: 1pt solid #212121; font-weight: 700; }
  footer { break-before: avoid; }
  footer p { margin-top: 10pt; }
`;

function renderRow({label, detail, amounts, isTotal}: TableRow, formatter: Formatter): Html {
  const cells = amounts.map(
    amount => html`<td class="amount">${amount !== null && formatter.formatMoney(amount)}</td>`,
  );
  return html`<tr class="${isTotal && 'total'}">
    <td>${label} <span class="secondary">${detail && `· ${detail}`}</span></td>
    ${cells}
  </tr>`;
}

function renderTable({title, columns, rows}: ReportTable, formatter: Formatter): Html {
  return html`<table>
    <thead>
      <tr>
        <th>${title}</th>
        ${columns.map(column => html`<th class="amount">${column}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(row => renderRow(row, formatter))}
    </tbody>
  </table>`;
}

export function formatReportHtml(report: Report, formatter: Formatter): string {
  const {title, businessName, scopeLabel, headline, notes} = report;
  const body = html`<header>
      <div>
        <p class="business">${businessName}</p>
        <h1>${title}</h1>
        <p class="secondary">${scopeLabel} · Amounts in ${report.currency}</p>
      </div>
      <div class="amount">
        <p class="secondary">${headline.label}</p>
        <p class="headline">${formatter.formatMoney(headline.figure.amount)}</p>
      </div>
    </header>
    ${renderChart(report.chart, formatter)}
    ${listReportTables(report).map(table => renderTable(table, formatter))}
    <footer class="secondary">${notes.map(note => html`<p>${note}</p>`)}</footer>`;
  return createPrintDocument(title, STYLES + CHART_STYLES, body);
}
