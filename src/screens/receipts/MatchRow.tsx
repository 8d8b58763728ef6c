import type {ReactNode} from 'react';
import {CategoryAvatar} from '../../components/Avatar';
import {ListRow} from '../../components/ListRow';
import {MoneyText} from '../../components/MoneyText';
import {useFormatter} from '../../context/BusinessContext';
import type {TransactionMatch} from '../../services/receipts/findMatches';
import type {Formatter} from '../../utils/formatter';
import {getSignedAmount} from '../../utils/money';
import {formatCount} from '../../utils/text';

const MAX_RELATIVE_DAY_COUNT = 7;

function describeMatch(match: TransactionMatch, {formatMoney, formatDate}: Formatter): string {
  const {amountDifference, dayDifference} = match;
  const dayCount = Math.abs(dayDifference);
  const amountText =
    amountDifference === 0
      ? 'Same amount'
      : `${formatMoney(Math.abs(amountDifference))} ${amountDifference > 0 ? 'more' : 'less'}`;
  if (dayCount > MAX_RELATIVE_DAY_COUNT) {
    return `${amountText}, ${formatDate(match.date)}`;
  }
  return dayCount === 0
    ? `${amountText}, same day`
    : `${amountText}, ${formatCount(dayCount, 'day')} ${dayDifference > 0 ? 'later' : 'earlier'}`;
}

/** A transaction that a receipt could belong to, with how close it is. */
export function MatchRow({
  match,
  onPress,
}: {
  match: TransactionMatch;
  onPress: () => void;
}): ReactNode {
  return (
    <ListRow
      title={match.displayPayee}
      subtitle={describeMatch(match, useFormatter())}
      leading={<CategoryAvatar categoryId={match.categoryId} />}
      trailing={<MoneyText amount={getSignedAmount(match)} isSigned />}
      onPress={onPress}
    />
  );
}
