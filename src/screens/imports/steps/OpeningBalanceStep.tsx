import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {AppButton} from '../../../components/AppButton';
import {RowCard} from '../../../components/Card';
import {createAmountSchema} from '../../../components/forms/amountSchema';
import {AmountField, ToggleField} from '../../../components/forms/fields';
import {FormScreen} from '../../../components/forms/FormScreen';
import {useFormatter} from '../../../context/BusinessContext';
import type {OpeningProposal} from '../../../services/imports/previewBalances';
import type {Account} from '../../../types';
import {applyBalanceSign} from '../../settings/accounts/balanceInput';
import {StepHeading} from './StepHeading';

interface OpeningBalanceStepProps {
  account: Account;
  proposal: OpeningProposal;
  onAnswer: (amount: number) => void;
}

/** Asks for the balance before rows that are older than the account's opening balance. */
export function OpeningBalanceStep({
  account,
  proposal,
  onAnswer,
}: OpeningBalanceStepProps): ReactNode {
  const formatter = useFormatter();
  const {formatDate, formatMoney, formatAmountInput} = formatter;
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(
      z.object({amount: createAmountSchema(formatter, 'nonNegative'), isOwed: z.boolean()}),
    ),
    defaultValues: {
      amount: formatAmountInput(Math.abs(proposal.amount)),
      isOwed: proposal.amount < 0,
    },
  });
  const submit = handleSubmit(({amount, isOwed}) => onAnswer(applyBalanceSign(amount, isOwed)));
  return (
    <FormScreen title="Earlier balance" footer={<AppButton title="Continue" onPress={submit} />}>
      <StepHeading
        title={`What was the balance at the start of ${formatDate(proposal.date, 'long')}?`}
        message={`${account.name} opens with ${formatMoney(account.openingBalance)} on ${formatDate(account.openingDate, 'long')}. This file goes back further, so it needs the earlier balance, or those rows would count twice.`}
      />
      <RowCard>
        <AmountField
          control={control}
          name="amount"
          label="Balance"
          hint="Worked out from the file. Check it against your statement."
        />
        <ToggleField
          control={control}
          name="isOwed"
          label={account.type === 'card' ? 'Owed on the card' : 'Overdrawn'}
        />
      </RowCard>
    </FormScreen>
  );
}
