import {sumBy} from '../../utils/collections';
import {sumPostings, sumPostingsBy} from '../ledger/ledgerTotals';
import type {PostingFilter} from '../ledger/postingFilter';
import {getCategoryByKey} from '../settings/referenceData';
import {AMOUNT_COLUMNS, createFigure, createTotalRow} from './figures';
import {createIntervalChart} from './intervals';
import type {Figure, ReportContent, ReportContext, ReportSection} from './report';
import {TradeSide, getTradeSides} from './tradeSides';

const NO_CODE_KEY = 'none';

async function buildCodeSection(
  {session, reference}: ReportContext,
  {title, sign, netFilter, taxFilter, grossFilter}: TradeSide,
): Promise<{section: ReportSection; tax: Figure}> {
  const totals = await sumPostingsBy(session, grossFilter, 'taxCodeId');

  function createFigures(
    codeFilter: Pick<PostingFilter, 'taxCodeIds'>,
    codeTotals: typeof totals,
  ): [Figure, Figure] {
    const net = sumBy(codeTotals, total => (total.ledger === 'tax' ? 0 : total.amount));
    const tax = sumBy(codeTotals, total => (total.ledger === 'tax' ? total.amount : 0));
    return [
      createFigure({...netFilter, ...codeFilter}, sign, net),
      createFigure({...taxFilter, ...codeFilter}, sign, tax),
    ];
  }

  const rows = [...reference.taxCodes.values(), null].flatMap(taxCode => {
    const taxCodeId = taxCode?.id ?? null;
    const codeTotals = totals.filter(total => total.id === taxCodeId);
    const row = {
      key: String(taxCodeId ?? NO_CODE_KEY),
      label: taxCode?.code ?? 'No tax code',
      figures: createFigures({taxCodeIds: [taxCodeId]}, codeTotals),
    };
    return codeTotals.length > 0 ? [row] : [];
  });
  const [net, tax] = createFigures({}, totals);
  const total = createTotalRow(`Total ${title.toLowerCase()}`, [net, tax]);
  return {section: {title, columns: ['Net', 'Tax'], rows, total}, tax};
}

export async function buildTaxSummary(context: ReportContext): Promise<ReportContent> {
  const {session, reference, basis, range} = context;
  const [salesSide, purchasesSide] = getTradeSides(context);
  const sales = await buildCodeSection(context, salesSide);
  const purchases = await buildCodeSection(context, purchasesSide);
  const difference = createFigure(
    {basis, ledgers: ['tax'], ...range},
    -1,
    purchases.tax.amount - sales.tax.amount,
  );
  const paymentsFilter: PostingFilter = {
    basis,
    ledgers: ['transfer'],
    categoryIds: [getCategoryByKey(reference, 'taxPayments').id],
    ...range,
  };
  const payments = createFigure(paymentsFilter, 1, await sumPostings(session, paymentsFilter));
  const uncategorisedTotals = await sumPostingsBy(
    session,
    {basis, ledgers: ['income', 'expense'], categoryIds: [null], ...range},
    'categoryId',
  );
  const lines = [
    {...salesSide, label: 'Collected on sales', figure: sales.tax},
    {...purchasesSide, label: 'Paid on purchases', figure: purchases.tax},
  ];
  const rows = [...sales.section.rows, ...purchases.section.rows];
  const hasTax = rows.some(row => row.key !== NO_CODE_KEY || row.figures[1]?.amount !== 0);
  return {
    headline: {label: 'Tax collected less tax paid', figure: difference},
    chart: await createIntervalChart(
      context,
      lines.map(({label, color, taxFilter, sign}) => ({
        name: label,
        color,
        filter: taxFilter,
        sign,
      })),
    ),
    summaryLines: lines.map(({label, color, figure}) => ({label, color, figure})),
    sections: [
      sales.section,
      purchases.section,
      {
        title: 'Result',
        columns: AMOUNT_COLUMNS,
        rows: [
          {key: 'difference', label: 'Tax collected less tax paid', figures: [difference]},
          {
            key: 'payments',
            label: 'Payments to the tax office',
            detail: 'Made in this period, and not deducted above',
            figures: [payments],
          },
        ],
      },
    ],
    isEmpty: reference.business.isTaxRegistered
      ? rows.length === 0 && payments.amount === 0
      : !hasTax,
    hasUncategorised: uncategorisedTotals.length > 0,
  };
}
