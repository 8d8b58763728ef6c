import type {ReactNode} from 'react';
import {InitialsAvatar} from '../../../components/Avatar';
import {RowCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {MoneyText} from '../../../components/MoneyText';
import {getOutstanding} from '../../../services/invoices/outstanding';
import type {SalesDocument} from '../../../types/invoices';

/** Names the invoice that a form settles, and what is left of it. */
export function BalanceCard({invoice}: {invoice: SalesDocument}): ReactNode {
  const name = invoice.buyer?.name ?? '';
  const outstanding = getOutstanding(invoice);
  return (
    <RowCard>
      <ListRow
        title={name}
        subtitle={`${invoice.number} · ${outstanding < 0 ? 'to refund' : 'still to pay'}`}
        leading={<InitialsAvatar name={name} />}
        trailing={<MoneyText amount={Math.abs(outstanding)} />}
      />
    </RowCard>
  );
}
