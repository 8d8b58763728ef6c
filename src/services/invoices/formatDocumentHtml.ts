// The one printed layout of invoices, credit notes and quotes.
import type {Party} from '../../types/invoices';
import type {Formatter} from '../../utils/formatter';
import {Html, createPrintDocument, html} from '../../utils/html';
import {negateAmount} from '../../utils/money';
import {getCountryName} from '../setup/countries';
import {DOCUMENT_NAMES} from './documentNames';
import {DOCUMENT_STYLES} from './documentStyles';
import {InvoiceAmounts, getOutstanding} from './outstanding';
import {groupLinesByTax} from './pricing';
import {PrintableDocument, getVatNumber, splitAddress} from './printableDocument';
import {getExemptionReason} from './ublTax';

/** These countries require the words "Tax invoice" on an invoice that charges tax. */
const TAX_INVOICE_COUNTRIES = ['AE', 'AU', 'IN', 'SG', 'ZA'];

function getTitle({kind, taxTotal, seller}: PrintableDocument): string {
  if (kind === 'creditNote' || kind === 'quote') {
    return DOCUMENT_NAMES[kind];
  }
  return taxTotal > 0 && TAX_INVOICE_COUNTRIES.includes(seller.country) ? 'Tax invoice' : 'Invoice';
}

function renderStamp(printable: PrintableDocument): Html | null {
  const {status, paid, total} = printable;
  if (status === 'paid' && paid === total) {
    return html`<span class="stamp paid">Paid</span>`;
  }
  if (status === 'void') {
    return html`<span class="stamp void">Void</span>`;
  }
  return status === 'draft' ? html`<span class="stamp">Draft</span>` : null;
}

function renderFacts(printable: PrintableDocument, {formatDate}: Formatter): Html {
  const {kind, creditedInvoice} = printable;
  const dueLabel = kind === 'quote' ? 'Valid until' : 'Date due';
  const facts: [string, string | null][] = [
    [`${DOCUMENT_NAMES[kind]} number`, printable.number],
    ['Date of issue', formatDate(printable.issueDate, 'long')],
    creditedInvoice
      ? [
          'For invoice',
          `${creditedInvoice.number}, ${formatDate(creditedInvoice.issueDate, 'long')}`,
        ]
      : [dueLabel, formatDate(printable.dueDate, 'long')],
    ['Your reference', printable.reference],
  ];
  const rows = facts
    .filter(([, value]) => value)
    .map(
      ([label, value]) =>
        html`<tr>
          <th>${label}</th>
          <td>${value}</td>
        </tr>`,
    );
  return html`<table class="facts">
    ${rows}
  </table>`;
}

function renderParty(heading: string, party: Party, isAbroad: boolean, phone = ''): Html {
  const taxLabel = getVatNumber(party) === null ? 'Tax ID' : 'VAT number';
  const lines = [
    ...splitAddress(party.address),
    isAbroad ? getCountryName(party.country) : '',
    party.email,
    phone,
    party.taxId && `${taxLabel} ${party.taxId}`,
  ];
  return html`<section>
    <h2>${heading}</h2>
    <p class="text name">${party.name}</p>
    <p class="text">${lines.filter(line => line).join('\n')}</p>
  </section>`;
}

function getHeadline(printable: PrintableDocument, {formatMoney, formatDate}: Formatter): string {
  const total = formatMoney(printable.total);
  const dueDate = formatDate(printable.dueDate, 'long');
  if (printable.voidDate !== null) {
    return `Cancelled on ${formatDate(printable.voidDate, 'long')}`;
  }
  if (printable.kind === 'creditNote') {
    return `${total} credited`;
  }
  if (printable.kind === 'quote') {
    return `${total}, valid until ${dueDate}`;
  }
  if (printable.status === 'paid') {
    return printable.paid === printable.total ? `${total} paid, thank you` : 'Nothing left to pay';
  }
  const amountDue = printable.status === 'draft' ? printable.total : getOutstanding(printable);
  return `${formatMoney(amountDue)} due ${dueDate}`;
}

function renderLines({lines}: PrintableDocument, formatter: Formatter): Html {
  const hasTax = lines.some(line => line.taxCodeId !== null);
  const rows = lines.map(line => {
    const isRated = line.taxCategory === 'S' || line.taxCategory === 'Z';
    const rate = isRated ? formatter.formatRate(line.ratePermille) : '–';
    return html`<tr>
      <td class="text">${line.description}</td>
      <td class="number">${formatter.formatDecimalInput(line.qty)}</td>
      <td class="number">${formatter.formatMoney(line.unitPrice)}</td>
      ${hasTax && html`<td class="number">${rate}</td>`}
      <td class="number">${formatter.formatMoney(line.lineNet)}</td>
    </tr>`;
  });
  return html`<table class="lines">
    <thead>
      <tr>
        <th>Description</th>
        <th class="number">Qty</th>
        <th class="number">Unit price</th>
        ${hasTax && html`<th class="number">Tax</th>`}
        <th class="number">Amount</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

/** Returns what has reduced an invoice since it was issued, as labels with negative amounts. */
function listSettlementTotals(invoice: InvoiceAmounts): [string, number][] {
  const totals: [string, number][] = [
    ['Paid', invoice.paid],
    ['Credited', invoice.credited],
    ['Written off', invoice.writtenOff],
  ];
  return totals
    .filter(([, amount]) => amount !== 0)
    .map(([label, amount]) => [label, negateAmount(amount)]);
}

function renderTotals(printable: PrintableDocument, {formatMoney}: Formatter): Html {
  function renderRow(label: string | Html, amount: number, className = ''): Html {
    return html`<tr class="${className}">
      <td>${label}</td>
      <td class="number">${formatMoney(amount)}</td>
    </tr>`;
  }
  const taxRows = groupLinesByTax(printable.lines)
    .filter(group => group.taxCodeId !== null)
    .map(({taxName, net, tax}) =>
      renderRow(html`${taxName} <span class="muted">on ${formatMoney(net)}</span>`, tax),
    );
  const settlementRows = listSettlementTotals(printable).map(([label, amount]) =>
    renderRow(label, amount),
  );
  const outstanding = getOutstanding(printable);
  const balanceLabel = outstanding < 0 ? 'Refund due to you' : 'Amount due';
  return html`<div class="totals">
    <table>
      ${taxRows.length > 0 && renderRow('Subtotal', printable.subtotal)} ${taxRows}
      ${renderRow(`Total (${printable.currency})`, printable.total, 'strong')} ${settlementRows}
      ${settlementRows.length > 0 && renderRow(balanceLabel, Math.abs(outstanding), 'strong')}
    </table>
  </div>`;
}

function renderRemarks(printable: PrintableDocument): Html {
  const {kind, status, number, seller} = printable;
  const isPayable = kind !== 'creditNote' && kind !== 'quote' && !['paid', 'void'].includes(status);
  const paymentReference = number === null ? '' : `\nPayment reference: ${number}`;
  const reasons = groupLinesByTax(printable.lines)
    .filter(group => group.taxCodeId !== null)
    .map(getExemptionReason);
  const remarks: [string, string][] = [
    [
      'How to pay',
      isPayable && seller.paymentDetails ? seller.paymentDetails + paymentReference : '',
    ],
    ['Notes', [printable.notes.trim(), ...new Set(reasons)].filter(text => text).join('\n')],
  ];
  const sections = remarks
    .filter(([, text]) => text !== '')
    .map(
      ([heading, text]) =>
        html`<section>
          <h2>${heading}</h2>
          <p class="text">${text}</p>
        </section>`,
    );
  return html`<div class="columns">${sections}</div>`;
}

/** Returns a self-contained page. `logoUri` is a data URI, because iOS prints no local file. */
export function formatDocumentHtml(
  printable: PrintableDocument,
  formatter: Formatter,
  logoUri: string | null,
): string {
  const {seller, buyer, number} = printable;
  const title = getTitle(printable);
  const isAbroad = buyer.country !== '' && buyer.country !== seller.country;
  const registration =
    seller.registrationNumber && `Registration number ${seller.registrationNumber}`;
  const body = html`<header>
      <div>
        <h1>${title}${renderStamp(printable)}</h1>
        ${renderFacts(printable, formatter)}
      </div>
      ${
        logoUri === null
          ? html`<p class="brand">${seller.name}</p>`
          : html`<img class="logo" alt="${seller.name}" src="${logoUri}" />`
      }
    </header>
    <div class="columns">
      ${renderParty('From', seller, isAbroad, seller.phone)}
      ${renderParty(printable.kind === 'invoice' ? 'Bill to' : 'To', buyer, isAbroad)}
    </div>
    <p class="headline">${getHeadline(printable, formatter)}</p>
    ${renderLines(printable, formatter)} ${renderTotals(printable, formatter)}
    ${renderRemarks(printable)}
    <footer>${[number, seller.name, registration].filter(text => text).join(' · ')}</footer>`;
  return createPrintDocument(`${title} ${number ?? 'draft'}`, DOCUMENT_STYLES, body);
}
