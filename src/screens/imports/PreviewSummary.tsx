import {ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconAvatar} from '../../components/Avatar';
import {RowCard} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {ListRow} from '../../components/ListRow';
import {TextButton} from '../../components/TextButton';
import {Toggle} from '../../components/Toggle';
import {useFormatter} from '../../context/BusinessContext';
import {
  ImportChoices,
  ImportPreview,
  PreviewAccount,
  setOpeningBalance,
} from '../../services/imports/preview';
import {
  getChosenOpeningBalance,
  measureBalanceDifference,
  proposeOpeningBalance,
} from '../../services/imports/previewBalances';
import {sizes} from '../../theme/tokens';
import {PALETTE} from '../../utils/palette';

export interface PreviewProps {
  fileName: string;
  preview: ImportPreview;
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
  onOpenStep: (step: 'accounts' | 'columns') => void;
}

interface BalanceChipProps extends Pick<PreviewProps, 'choices'> {
  previewAccount: PreviewAccount;
  /** Names the account in a file that has several. */
  prefix: string;
}

function BalanceChip({previewAccount, choices, prefix}: BalanceChipProps): ReactNode {
  const {formatMoney} = useFormatter();
  const difference = useMemo(
    () => measureBalanceDifference(previewAccount, choices),
    [previewAccount, choices],
  );
  if (difference === null) {
    return null;
  }
  return (
    <View style={styles.chip}>
      {difference === 0 ? (
        <Chip tone="success" icon="check" label={`${prefix}Adds up to the bank’s balance`} />
      ) : (
        <Chip
          tone="warning"
          icon="alert-outline"
          label={`${prefix}${formatMoney(Math.abs(difference))} ${difference > 0 ? 'below' : 'above'} the bank’s balance`}
        />
      )}
    </View>
  );
}

/** Summarises the file, its balance check and the opening balance that it would set. */
export function PreviewSummary({
  fileName,
  preview,
  choices,
  onChange,
  onOpenStep,
}: PreviewProps): ReactNode {
  const {formatDate, formatDateRange, formatMoney} = useFormatter();
  const {accounts, format} = preview;
  const getPrefix = ({account}: PreviewAccount): string =>
    accounts.length > 1 ? `${account.name}: ` : '';
  const dates = accounts.flatMap(({range}) => [range.from, range.to]).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  const accountNames = accounts.map(({account}) => account.name).join(', ');

  function renderOpeningRow(previewAccount: PreviewAccount): ReactNode {
    const proposal = proposeOpeningBalance(previewAccount, choices);
    if (!proposal) {
      return null;
    }
    const {id} = previewAccount.account;
    const chosenAmount = getChosenOpeningBalance(previewAccount, proposal, choices);
    const title = `${getPrefix(previewAccount)}Set the opening balance`;
    return (
      <ListRow
        key={id}
        title={title}
        subtitle={`${formatMoney(chosenAmount ?? proposal.amount)} on ${formatDate(proposal.date)}`}
        accessory={
          proposal.kind !== 'required' && (
            <Toggle
              label={title}
              value={chosenAmount !== null}
              onChange={isSet =>
                onChange(setOpeningBalance(choices, id, isSet ? proposal.amount : null))
              }
            />
          )
        }
      />
    );
  }

  return (
    <RowCard>
      <View>
        <ListRow
          leading={<IconAvatar icon="file-delimited-outline" color={PALETTE.blue} />}
          title={fileName}
          subtitle={
            from && to
              ? `${formatDateRange({from, to})}\nInto ${accountNames}`
              : 'No row could be read'
          }
          onPress={() => onOpenStep('accounts')}
          accessory={
            <TextButton
              title={format === 'csv' ? 'Columns' : 'Format'}
              onPress={() => onOpenStep('columns')}
            />
          }
        />
        {accounts.map(previewAccount => (
          <BalanceChip
            key={previewAccount.account.id}
            previewAccount={previewAccount}
            choices={choices}
            prefix={getPrefix(previewAccount)}
          />
        ))}
      </View>
      {accounts.map(renderOpeningRow)}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  chip: {paddingHorizontal: sizes.cardPadding, paddingBottom: 14},
});
