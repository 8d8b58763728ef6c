import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {IconAvatar} from '../../components/Avatar';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useFormatter} from '../../context/BusinessContext';
import type {LikelyCause} from '../../services/reconciliation/compareWithStatement';
import type {StatementBalance} from '../../services/reconciliation/reconciliations';
import {getSignedAmount} from '../../utils/money';
import {PALETTE} from '../../utils/palette';

const CAUSES: Record<LikelyCause['kind'], {title: string; icon: IconName; color: string}> = {
  duplicate: {title: 'Entered twice?', icon: 'content-copy', color: PALETTE.purple},
  notOnStatement: {title: 'Not on the statement?', icon: 'clock-outline', color: PALETTE.orange},
  wrongDirection: {title: 'Money in and out mixed up?', icon: 'swap-vertical', color: PALETTE.pink},
  datedTooLate: {title: 'Dated too late?', icon: 'calendar-arrow-left', color: PALETTE.teal},
  wrongAccount: {title: 'In the wrong account?', icon: 'bank-transfer', color: PALETTE.blue},
  swappedDigits: {title: 'Two digits swapped?', icon: 'numeric', color: PALETTE.pink},
  oppositeSign: {title: 'Owed, or in credit?', icon: 'plus-minus', color: PALETTE.pink},
  openingBalance: {
    title: 'Opening balance missing or wrong?',
    icon: 'flag-outline',
    color: PALETTE.green,
  },
  statementNotImported: {
    title: 'Statement not imported?',
    icon: 'file-import-outline',
    color: PALETTE.blue,
  },
  missingTransaction: {title: 'A transaction is missing?', icon: 'plus', color: PALETTE.grey},
};

interface CauseRowProps {
  cause: LikelyCause;
  statement: StatementBalance;
  difference: number;
  onSwitchSign: () => void;
}

/** A likely cause of a difference. Pressing it opens the screen that corrects it. */
export function CauseRow({cause, statement, difference, onSwitchSign}: CauseRowProps): ReactNode {
  const {navigate} = useNavigation();
  const {formatDate, formatMoney} = useFormatter();
  const {accountId, date} = statement;

  function getRemedy(): {text: string; onPress: () => void} {
    switch (cause.kind) {
      case 'oppositeSign':
        return {
          text: 'The amounts match, but their signs don’t. Tap to switch.',
          onPress: onSwitchSign,
        };
      case 'openingBalance': {
        const {openingBalance, openingDate} = cause;
        const verb = openingBalance < 0 ? 'owed' : 'had';
        return {
          text: `It would agree if the account ${verb} ${formatMoney(Math.abs(openingBalance))} at the start of ${formatDate(openingDate)}. Check that on a statement.`,
          onPress: () =>
            navigate('AccountEditor', {accountId, opening: {openingBalance, openingDate}}),
        };
      }
      case 'statementNotImported':
        return {
          text: cause.lastTransactionDate
            ? `Your books have nothing from ${formatDate(cause.lastTransactionDate)} until this date.`
            : 'Your books have no transactions up to this date.',
          onPress: () => navigate('ImportStatement', {accountId}),
        };
      case 'missingTransaction':
        return {
          text: `Look on the statement for ${formatMoney(Math.abs(difference))} ${difference > 0 ? 'in, such as interest' : 'out, such as a bank fee'}.`,
          onPress: () => navigate('TransactionEditor', {date}),
        };
      default: {
        const {transaction} = cause;
        const amount = formatMoney(getSignedAmount(transaction), {showPlus: true});
        return {
          text: `${transaction.displayPayee} · ${formatDate(transaction.date, 'short')} · ${amount}`,
          onPress: () => navigate('TransactionEditor', {transactionId: transaction.id}),
        };
      }
    }
  }

  const {title, icon, color} = CAUSES[cause.kind];
  const {text, onPress} = getRemedy();
  return (
    <ListRow
      hasChevron
      title={title}
      subtitle={<AppText variant="caption">{text}</AppText>}
      leading={<IconAvatar icon={icon} color={color} />}
      onPress={onPress}
    />
  );
}
