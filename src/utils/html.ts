import escapeHtml from 'escape-html';
import {PAGE_MARGIN_POINTS} from '../platform/pdf';

/** Markup in which all text is already escaped. Only the `html` tag creates it. */
export interface Html {
  markup: string;
}

type HtmlValue = string | number | Html | Html[] | null | undefined | false;

function renderValue(value: HtmlValue): string {
  if (typeof value === 'string' || typeof value === 'number') {
    return escapeHtml(String(value));
  }
  if (Array.isArray(value)) {
    return value.map(item => item.markup).join('');
  }
  return value ? value.markup : '';
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {markup: strings.map((text, index) => text + renderValue(values[index])).join('')};
}

const PRINT_STYLES = `
  @page { margin: ${PAGE_MARGIN_POINTS}pt; }
  @page { @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); color: #666; font: 8pt Inter, Roboto, Arial, sans-serif; } }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: #212121; font: 10pt/1.4 Inter, -apple-system, Roboto, Arial, sans-serif; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
`;

/** Returns a self-contained page for `Pdf.renderPdf`. `styles` must hold no user text. */
export function createPrintDocument(title: string, styles: string, body: Html): string {
  const head = html`<meta charset="utf-8" /><title>${title}</title>`;
  return `<!doctype html><html lang="en"><head>${head.markup}<style>${PRINT_STYLES}${styles}</style></head><body>${body.markup}</body></html>`;
}
