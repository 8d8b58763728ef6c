import {ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {useFormatter} from '../../context/BusinessContext';
import type {TransactionTotals} from '../../services/transactions/listTransactions';

/** "In £1,140.00 · Out £42.50", without a side that is zero. */
export function InOutTotals({totals}: {totals: TransactionTotals}): ReactNode {
  const {formatMoney} = useFormatter();
  const {moneyIn, moneyOut} = totals;
  return (
    <AppText variant="section" color="secondary" align="right">
      {moneyIn > 0 && (
        <AppText variant="section" color="success">
          In {formatMoney(moneyIn)}
        </AppText>
      )}
      {moneyIn > 0 && moneyOut > 0 && ' · '}
      {moneyOut > 0 && `Out ${formatMoney(moneyOut)}`}
    </AppText>
  );
}
