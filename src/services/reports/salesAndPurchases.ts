import {sumBy} from '../../utils/collections';
import {PartyTotal, sumPostingsByParty} from '../ledger/ledgerTotals';
import type {PostingFilter} from '../ledger/postingFilter';
import {createFigure, createTotalRow, sortRowsByAmount} from './figures';
import {createIntervalChart} from './intervals';
import type {Figure, ReportContent, ReportContext, ReportSection} from './report';
import {TradeSide, getTradeSides} from './tradeSides';

const PREVIEW_ROW_COUNT = 8;

type PartyFilter = Pick<PostingFilter, 'normPayees' | 'customerIds'>;

async function buildPartySection(
  {session}: ReportContext,
  {title, sign, netFilter, taxFilter, grossFilter}: TradeSide,
): Promise<{section: ReportSection; gross: Figure}> {
  const parties = await sumPostingsByParty(session, grossFilter);

  function createFigures(partyFilter: PartyFilter, totals: PartyTotal[]): [Figure, Figure, Figure] {
    const gross = sumBy(totals, total => total.amount);
    const tax = sumBy(totals, total => total.taxAmount);
    return [
      createFigure({...netFilter, ...partyFilter}, sign, gross - tax),
      createFigure({...taxFilter, ...partyFilter}, sign, tax),
      createFigure({...grossFilter, ...partyFilter}, sign, gross),
    ];
  }

  const rows = parties.map(party => {
    const {customerId, normPayee, name} = party;
    return customerId === null
      ? {
          key: `payee ${normPayee}`,
          label: name,
          figures: createFigures({normPayees: [normPayee ?? '']}, [party]),
        }
      : {
          key: `customer ${customerId}`,
          label: name,
          detail: sign === 1 ? 'Written off' : 'Invoiced',
          figures: createFigures({customerIds: [customerId]}, [party]),
        };
  });
  const totalFigures = createFigures({}, parties);
  const section = {
    title,
    columns: ['Net', 'Tax', 'Gross'],
    rows: sortRowsByAmount(rows),
    total: createTotalRow(`Total ${title.toLowerCase()}`, totalFigures),
    previewRowCount: PREVIEW_ROW_COUNT,
  };
  return {section, gross: totalFigures[2]};
}

export async function buildSalesAndPurchases(context: ReportContext): Promise<ReportContent> {
  const sides = getTradeSides(context);
  const [salesSide, purchasesSide] = sides;
  const sales = await buildPartySection(context, salesSide);
  const purchases = await buildPartySection(context, purchasesSide);
  const difference = createFigure(
    {basis: context.basis, ledgers: ['income', 'expense', 'tax'], ...context.range},
    -1,
    purchases.gross.amount - sales.gross.amount,
  );
  return {
    headline: {label: 'Sales less purchases, with tax', figure: difference},
    chart: await createIntervalChart(
      context,
      sides.map(({title, color, grossFilter, sign}) => ({
        name: title,
        color,
        filter: grossFilter,
        sign,
      })),
    ),
    summaryLines: [
      {label: salesSide.title, color: salesSide.color, figure: sales.gross},
      {label: purchasesSide.title, color: purchasesSide.color, figure: purchases.gross},
    ],
    sections: [sales.section, purchases.section],
    isEmpty: sales.section.rows.length + purchases.section.rows.length === 0,
    hasUncategorised: false,
  };
}
