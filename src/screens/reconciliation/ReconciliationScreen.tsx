import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {z} from 'zod';
import {AppButton} from '../../components/AppButton';
import {RowCard} from '../../components/Card';
import {useConfirmation} from '../../components/ConfirmDialog';
import {createAmountSchema} from '../../components/forms/amountSchema';
import {AmountField, DateField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {PillField} from '../../components/forms/PillField';
import {Notice} from '../../components/Notice';
import {QueryScreen} from '../../components/QueryScreen';
import {QueryView} from '../../components/QueryView';
import {SectionHeader} from '../../components/SectionHeader';
import {showToast} from '../../components/toast';
import {useDatabase} from '../../context/BooksContext';
import {useFormatter, useReferenceData} from '../../context/BusinessContext';
import {useToday} from '../../context/PlatformContext';
import {useAction} from '../../context/useAction';
import {useBooksQuery} from '../../context/useBooksQuery';
import type {ScreenProps} from '../../navigation/types';
import {
  StatementComparison,
  compareWithStatement,
} from '../../services/reconciliation/compareWithStatement';
import {StatementProposal, proposeStatement} from '../../services/reconciliation/proposeStatement';
import {
  StatementBalance,
  deleteReconciliation,
  markAccountAgreed,
} from '../../services/reconciliation/reconciliations';
import {getAccount} from '../../services/settings/accounts';
import {
  applyBalanceSign,
  formatBalanceInput,
  listSignOptions,
} from '../settings/accounts/balanceInput';
import {ComparisonCard} from './ComparisonCard';
import {LikelyCauses} from './LikelyCauses';

const TITLE = 'Reconcile';

interface StatementFormProps {
  accountId: number;
  proposal: StatementProposal;
  /** Set when an earlier reconciliation is shown again. */
  reconciliationId?: number;
}

function StatementForm({accountId, proposal, reconciliationId}: StatementFormProps): ReactNode {
  const database = useDatabase();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const requestConfirmation = useConfirmation();
  const account = getAccount(useReferenceData(), accountId);
  // `values` follows the proposal, which changes when a statement is imported from this screen.
  const {control, setValue} = useForm({
    mode: 'onChange',
    values: {date: proposal.date, ...formatBalanceInput(formatter, account.type, proposal.balance)},
    resolver: zodResolver(
      z.object({
        date: z.string().refine(value => value <= today, 'Choose a day that is not in the future.'),
        amount: createAmountSchema(formatter, 'any'),
        isOwed: z.boolean(),
      }),
    ),
  });
  const [date, amountText, isOwed] = useWatch({control, name: ['date', 'amount', 'isOwed']});
  const amount = formatter.parseAmountInput(amountText);
  const statement =
    amount === null || date > today
      ? null
      : {accountId, date, balance: applyBalanceSign(amount, isOwed)};
  const query = useBooksQuery(
    ['statementComparison', statement],
    async session => statement && compareWithStatement(session, statement),
    {keepsPreviousData: true},
  );
  const agreedStatement =
    query.data?.difference === 0 && !query.isPlaceholderData ? query.data.statement : null;

  const agree = useAction((input: StatementBalance) => markAccountAgreed(database, input), {
    onSuccess(_, input) {
      showToast(`${account.name} agreed to ${formatter.formatDate(input.date)}`);
      navigation.goBack();
    },
  });
  const remove = useAction((id: number) => deleteReconciliation(database, id), {
    onSuccess: () => navigation.goBack(),
  });

  async function confirmRemove(id: number): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this reconciliation?',
      message: 'Your transactions stay as they are.',
      confirmTitle: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await remove.run(id);
    }
  }

  function renderComparison(comparison: StatementComparison | null): ReactNode {
    if (!comparison) {
      const action = {
        title: 'Import',
        onPress: () => navigation.navigate('ImportStatement', {accountId}),
      };
      return (
        <Notice
          text="Enter the closing balance from your statement, or import a statement that has one."
          action={action}
        />
      );
    }
    return (
      <>
        <ComparisonCard comparison={comparison} />
        {comparison.causes.length > 0 && (
          <LikelyCauses
            accountName={account.name}
            comparison={comparison}
            onSwitchSign={() => setValue('isOwed', !isOwed)}
          />
        )}
      </>
    );
  }

  const isImportedBalance =
    proposal.fileName && statement?.balance === proposal.balance && date === proposal.date;
  return (
    <FormScreen
      title={TITLE}
      actions={
        reconciliationId === undefined
          ? []
          : [
              {
                icon: 'trash-can-outline',
                label: 'Remove reconciliation',
                onPress: () => confirmRemove(reconciliationId),
              },
            ]
      }
      footer={
        <AppButton
          title="Mark as agreed"
          isBusy={agree.isPending}
          isDisabled={!agreedStatement}
          onPress={() => agreedStatement && agree.run(agreedStatement)}
        />
      }>
      <View>
        <SectionHeader title={account.name} />
        <RowCard>
          <DateField control={control} name="date" label="Statement date" />
          <AmountField
            control={control}
            name="amount"
            label="Closing balance"
            hint={isImportedBalance ? `From ${proposal.fileName}` : undefined}
          />
          <PillField
            control={control}
            name="isOwed"
            label="Side of the balance"
            options={listSignOptions(account.type)}
          />
        </RowCard>
      </View>
      <QueryView query={query}>{renderComparison}</QueryView>
    </FormScreen>
  );
}

export function ReconciliationScreen({route}: ScreenProps<'Reconciliation'>): ReactNode {
  const {accountId, previous} = route.params;
  const query = useBooksQuery(['statementProposal', accountId], session =>
    proposeStatement(session, accountId),
  );
  return (
    <QueryScreen title={TITLE} query={query}>
      {proposal => (
        <StatementForm
          accountId={accountId}
          proposal={previous ?? proposal}
          reconciliationId={previous?.id}
        />
      )}
    </QueryScreen>
  );
}
