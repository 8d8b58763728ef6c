import {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {CategoryAvatar, IconAvatar, InitialsAvatar} from '../../components/Avatar';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {MoneyText} from '../../components/MoneyText';
import {Touchable} from '../../components/Touchable';
import {useFormatter, useReferenceData} from '../../context/BusinessContext';
import type {InboxItem, InboxItemOf} from '../../services/inbox/loadInbox';
import {isLikelySuggestion} from '../../services/transactions/likelySuggestion';
import {getSignedAmount} from '../../utils/money';
import {createThemedStyles, sizes} from '../../theme';
import {PALETTE} from '../../utils/palette';
import {formatCount} from '../../utils/text';
import {formatConfidence, formatPayee} from '../transactions/wording';
import {useAcceptTransfer, useCategoriseGroup} from './useInboxActions';

interface RowProps<Item> {
  item: Item;
  onPress: () => void;
}

interface AcceptButtonProps {
  label: string;
  /** Greys the button, for a suggestion that "Accept all" leaves. */
  isGuess?: boolean;
  onPress: () => void;
}

function AcceptButton({label, isGuess, onPress}: AcceptButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.acceptTarget}>
      <View style={[styles.acceptCircle, isGuess && styles.guessCircle]}>
        <Icon name="check" size={22} color={isGuess ? 'secondary' : 'success'} />
      </View>
    </Touchable>
  );
}

function CategoryRow({item, onPress}: RowProps<InboxItemOf<'category'>>): ReactNode {
  const {categories} = useReferenceData();
  const {formatMoney} = useFormatter();
  const categorise = useCategoriseGroup(item);
  const {suggestion, displayPayee, transactionCount} = item;
  const categoryName = suggestion && categories.get(suggestion.categoryId)?.name;
  const total = formatMoney(item.totalAmount, {showPlus: item.direction === 'in'});
  const amount = transactionCount > 1 ? `${transactionCount} for ${total}` : total;
  const question = suggestion
    ? `${categoryName}? ${formatConfidence(suggestion.confidence)}`
    : 'Needs a category';
  return (
    <ListRow
      title={formatPayee(displayPayee)}
      subtitle={`${amount} · ${question}`}
      leading={<CategoryAvatar categoryId={suggestion?.categoryId ?? null} />}
      hasChevron={!suggestion}
      accessory={
        suggestion && (
          <AcceptButton
            label={`Accept ${categoryName} for ${displayPayee}`}
            isGuess={!isLikelySuggestion(suggestion)}
            onPress={() => categorise.run(suggestion.categoryId)}
          />
        )
      }
      onPress={onPress}
    />
  );
}

function TransferRow({item, onPress}: RowProps<InboxItemOf<'transfer'>>): ReactNode {
  const {accounts} = useReferenceData();
  const {formatMoney, formatDate} = useFormatter();
  const accept = useAcceptTransfer(item);
  const title = `${accounts.get(item.fromAccountId)?.name} to ${accounts.get(item.toAccountId)?.name}`;
  return (
    <ListRow
      title={title}
      subtitle={`${formatMoney(item.amount)} · ${formatDate(item.date, 'short')} · Transfer?`}
      leading={<IconAvatar icon="swap-horizontal" color={PALETTE.grey} />}
      accessory={<AcceptButton label={`Accept transfer from ${title}`} onPress={accept.run} />}
      onPress={onPress}
    />
  );
}

function DuplicateRow({item, onPress}: RowProps<InboxItemOf<'duplicate'>>): ReactNode {
  const {formatDate} = useFormatter();
  const [firstDay, secondDay] = item.dates.map(date => formatDate(date, 'short'));
  return (
    <ListRow
      title={formatPayee(item.displayPayee)}
      subtitle={firstDay === secondDay ? `Twice on ${firstDay}` : `${firstDay} and ${secondDay}`}
      leading={<IconAvatar icon="content-duplicate" color={PALETTE.purple} />}
      trailing={<MoneyText amount={getSignedAmount(item)} isSigned />}
      onPress={onPress}
    />
  );
}

function OverdueRow({item, onPress}: RowProps<InboxItemOf<'overdue'>>): ReactNode {
  const subtitle = (
    <AppText variant="caption">
      {item.number} ·{' '}
      <AppText variant="caption" color="error">
        {formatCount(item.lateDayCount, 'day')} late
      </AppText>
      {item.isPartPaid && ' · Part paid'}
    </AppText>
  );
  return (
    <ListRow
      title={item.customerName}
      subtitle={subtitle}
      leading={<InitialsAvatar name={item.customerName} />}
      trailing={<MoneyText amount={item.outstanding} />}
      onPress={onPress}
    />
  );
}

function ReceiptRow({item, onPress}: RowProps<InboxItemOf<'receipt'>>): ReactNode {
  return (
    <ListRow
      title={item.merchant || 'Receipt'}
      subtitle={useFormatter().formatDate(item.date, 'short')}
      leading={<IconAvatar icon="receipt-text-outline" color={PALETTE.blue} />}
      trailing={<MoneyText amount={item.total} />}
      onPress={onPress}
    />
  );
}

export function InboxRow({item, onPress}: RowProps<InboxItem>): ReactNode {
  switch (item.kind) {
    case 'category':
      return <CategoryRow item={item} onPress={onPress} />;
    case 'transfer':
      return <TransferRow item={item} onPress={onPress} />;
    case 'duplicate':
      return <DuplicateRow item={item} onPress={onPress} />;
    case 'overdue':
      return <OverdueRow item={item} onPress={onPress} />;
    case 'receipt':
      return <ReceiptRow item={item} onPress={onPress} />;
  }
}

const useStyles = createThemedStyles(colors => ({
  acceptTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  acceptCircle: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.successTint,
  },
  guessCircle: {backgroundColor: colors.input},
}));
