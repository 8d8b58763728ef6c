/** The stylesheet of a printed invoice, credit note or quote. */
export const DOCUMENT_STYLES = `
  body { font-size: 9.5pt; overflow-wrap: anywhere; }
  h1, h2, p { margin: 0; }
  h1 { font-size: 22pt; line-height: 1.2; letter-spacing: -0.4pt; }
  h2 { margin-bottom: 3pt; color: #666; font-size: 8pt; font-weight: 600; letter-spacing: 0.5pt; text-transform: uppercase; }
  header { display: flex; justify-content: space-between; align-items: flex-start; }
  .logo { max-width: 150pt; max-height: 64pt; }
  .brand { max-width: 50%; color: #1565c0; font-size: 14pt; font-weight: 700; text-align: right; }
  .stamp { margin-left: 8pt; padding: 2pt 8pt; border-radius: 10pt; background: #eee; color: #555; font-size: 9pt; letter-spacing: 0; vertical-align: middle; }
  .stamp.paid { background: #e8f5e9; color: #2e7d32; }
  .stamp.void { background: #ffebee; color: #c62828; }
  .facts { width: auto; margin-top: 10pt; }
  .facts th { padding: 1pt 18pt 1pt 0; color: #666; font-weight: 400; text-align: left; vertical-align: top; white-space: nowrap; }
  .facts td { font-weight: 500; }
  .columns { display: flex; margin-top: 24pt; break-inside: avoid; }
  .columns:empty { display: none; }
  .columns > * { flex: 1; min-width: 0; padding-right: 18pt; }
  .name { font-weight: 600; }
  .text { white-space: pre-line; text-align: left; unicode-bidi: plaintext; }
  .muted { color: #666; }
  .headline { margin: 24pt 0 14pt; padding: 11pt 14pt; border-radius: 6pt; background: #e3f2fd; color: #0d47a1; font-size: 14pt; font-weight: 700; }
  .lines thead { display: table-header-group; break-inside: avoid; }
  .lines th { padding: 6pt 0; border-bottom: 1pt solid #212121; color: #666; font-size: 8pt; font-weight: 600; text-align: left; }
  .lines td { padding: 6pt 0; border-bottom: 0.5pt solid #e0e0e0; vertical-align: top; }
  .lines .number, .totals .number { width: 1%; padding-left: 20pt; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .totals { margin: 6pt 0 0 45%; break-inside: avoid; }
  .totals td { padding: 4pt 0; vertical-align: top; }
  .totals .strong td { padding: 6pt 0; border-top: 0.5pt solid #e0e0e0; font-weight: 700; }
  .totals tr:last-child td { border-top: 1pt solid #212121; font-size: 11pt; }
  footer { margin-top: 24pt; padding-top: 8pt; border-top: 0.5pt solid #e0e0e0; color: #666; font-size: 8pt; break-inside: avoid; }
`;
