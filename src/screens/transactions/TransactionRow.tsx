import {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {CategoryAvatar, IconAvatar} from '../../components/Avatar';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {MoneyText} from '../../components/MoneyText';
import {useReferenceData} from '../../context/BusinessContext';
import {isDateLocked} from '../../services/settings/lockDate';
import type {ReferenceData} from '../../services/settings/referenceData';
import type {TransactionListItem} from '../../services/transactions/listTransactions';
import {createThemedStyles} from '../../theme';
import type {Suggestion} from '../../types';
import {PALETTE} from '../../utils/palette';
import {getSelectionColor} from './selectionColor';
import {formatPayee} from './wording';

const SOURCE_CAPTIONS: Partial<Record<Suggestion['source'], string>> = {
  rule: 'by rule',
  localAi: 'by AI',
  remoteAi: 'by AI',
};

interface TransactionRowProps {
  item: TransactionListItem;
  /** Undefined while the list is not selecting. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

function getCategoryId(item: TransactionListItem): number | null {
  return item.categoryId ?? item.invoice?.categoryId ?? null;
}

function describeAllocation(reference: ReferenceData, item: TransactionListItem): string {
  if (item.status === 'uncategorised') {
    return 'Needs a category';
  }
  if (item.transferAccountId !== null) {
    const accountName = reference.accounts.get(item.transferAccountId)?.name;
    return `Transfer ${item.signedAmount < 0 ? 'to' : 'from'} ${accountName}`;
  }
  return item.splitCount > 0
    ? `Split into ${item.splitCount}`
    : (reference.categories.get(getCategoryId(item) ?? 0)?.name ?? '');
}

function RowAvatar({
  item,
  isSelected,
}: Pick<TransactionRowProps, 'item' | 'isSelected'>): ReactNode {
  const styles = useStyles();
  if (isSelected !== undefined) {
    return (
      <View
        aria-label={isSelected ? 'Selected' : 'Not selected'}
        role="img"
        style={styles.checkbox}>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={26}
          color={isSelected ? 'accent' : 'secondary'}
        />
      </View>
    );
  }
  return item.splitCount > 0 ? (
    <IconAvatar icon="call-split" color={PALETTE.purple} />
  ) : (
    <CategoryAvatar categoryId={getCategoryId(item)} />
  );
}

export function TransactionRow({item, isSelected, ...handlers}: TransactionRowProps): ReactNode {
  const styles = useStyles();
  const reference = useReferenceData();
  const captions = [
    describeAllocation(reference, item),
    item.invoice?.number,
    item.source && SOURCE_CAPTIONS[item.source],
  ];
  const subtitle = (
    <View style={styles.subtitle}>
      <AppText variant="caption" numberOfLines={2} style={styles.caption}>
        {captions.filter(Boolean).join(' · ')}
      </AppText>
      {item.receiptId !== null && (
        <View role="img" aria-label="Has a receipt">
          <Icon name="paperclip" size={14} />
        </View>
      )}
      {isDateLocked(reference.business, item.date) && (
        <View role="img" aria-label="Locked">
          <Icon name="lock-outline" size={14} />
        </View>
      )}
    </View>
  );
  return (
    <View style={isSelected ? styles.selectedRow : styles.row}>
      <ListRow
        title={formatPayee(item.displayPayee)}
        subtitle={subtitle}
        leading={<RowAvatar item={item} isSelected={isSelected} />}
        trailing={<MoneyText amount={item.signedAmount} isSigned />}
        {...handlers}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {backgroundColor: colors.card},
  selectedRow: {backgroundColor: getSelectionColor(colors)},
  subtitle: {flexDirection: 'row', alignItems: 'center', gap: 4},
  caption: {flexShrink: 1},
  checkbox: {width: 38, alignItems: 'center'},
}));
