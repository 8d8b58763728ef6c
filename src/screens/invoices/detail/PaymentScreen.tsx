import {zodResolver} from '@hookform/resolvers/zod';
import {ReactNode, useState} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {AppButton} from '../../../components/AppButton';
import {RowCard} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {createAmountSchema} from '../../../components/forms/amountSchema';
import {AmountField, DateField, SelectField} from '../../../components/forms/fields';
import {FormScreen} from '../../../components/forms/FormScreen';
import {useUnsavedChangesGuard} from '../../../components/forms/useUnsavedChangesGuard';
import {QueryScreen} from '../../../components/QueryScreen';
import {ScrollScreen} from '../../../components/Screen';
import {listAccountOptions} from '../../../components/sheets/referenceOptions';
import {showErrorToast, showToast} from '../../../components/toast';
import {useDatabase} from '../../../context/BooksContext';
import {useFormatter, useReferenceData} from '../../../context/BusinessContext';
import {useToday} from '../../../context/PlatformContext';
import {useBooksQuery} from '../../../context/useBooksQuery';
import type {ScreenProps} from '../../../navigation/types';
import {
  DepositCandidate,
  isLikelyDeposit,
  listDepositCandidates,
} from '../../../services/invoices/depositCandidates';
import {loadDocument} from '../../../services/invoices/documentStore';
import {OverpaymentError, TransactionTooSmallError} from '../../../services/invoices/errors';
import {getOutstanding} from '../../../services/invoices/outstanding';
import {PaymentInput, recordPayment, recordRefund} from '../../../services/invoices/payments';
import {proposePaymentAmount} from '../../../services/invoices/settlementDefaults';
import type {SalesDocument} from '../../../types/invoices';
import {useInvoiceAction} from '../useInvoiceAction';
import {BalanceCard} from './BalanceCard';
import {DepositPicker} from './DepositPicker';

interface PaymentFormProps {
  invoice: SalesDocument;
  candidates: DepositCandidate[];
}

function PaymentForm({invoice, candidates}: PaymentFormProps): ReactNode {
  const database = useDatabase();
  const formatter = useFormatter();
  const today = useToday();
  const accountOptions = listAccountOptions(useReferenceData());
  const isRefund = getOutstanding(invoice) < 0;
  const noun = isRefund ? 'refund' : 'payment';
  const [deposit, setDeposit] = useState(candidates.find(isLikelyDeposit) ?? null);

  function formatProposedAmount(candidate: DepositCandidate | null): string {
    return formatter.formatAmountInput(proposePaymentAmount(invoice, candidate));
  }

  const form = useForm({
    defaultValues: {
      amount: formatProposedAmount(deposit),
      date: today,
      accountId: accountOptions[0]?.value,
    },
    resolver: zodResolver(
      z.object({
        amount: createAmountSchema(formatter),
        date: z
          .string()
          .refine(date => deposit || date <= today, 'Choose today or an earlier day.'),
        accountId: z.number().optional().pipe(z.number('Choose an account.')),
      }),
    ),
  });
  const {control} = form;
  const leave = useUnsavedChangesGuard(form.formState.isDirty);
  const save = useInvoiceAction(
    (input: PaymentInput) => (isRefund ? recordRefund : recordPayment)(database, input),
    {
      onSuccess(_payment, {amount}) {
        leave();
        showToast(`${formatter.formatMoney(amount)} ${noun} recorded`);
      },
      onError(message, error) {
        if (error instanceof OverpaymentError || error instanceof TransactionTooSmallError) {
          form.setError('amount', {message});
        } else {
          showErrorToast(message);
        }
      },
    },
  );
  const submit = form.handleSubmit(({amount, date, accountId}) =>
    save.run({
      invoiceId: invoice.id,
      amount,
      ...(deposit ? {transactionId: deposit.id} : {date, accountId}),
    }),
  );

  function selectDeposit(candidate: DepositCandidate | null): void {
    setDeposit(candidate);
    form.setValue('amount', formatProposedAmount(candidate), {shouldValidate: true});
  }

  return (
    <FormScreen
      title={`Record ${noun}`}
      footer={<AppButton title={`Save ${noun}`} isBusy={save.isPending} onPress={submit} />}>
      <BalanceCard invoice={invoice} />
      {candidates.length > 0 && (
        <DepositPicker candidates={candidates} selected={deposit} onSelect={selectDeposit} />
      )}
      <RowCard>
        <AmountField control={control} name="amount" label="Amount" selectTextOnFocus />
        {!deposit && <DateField control={control} name="date" label="Date" />}
        {!deposit && (
          <SelectField
            control={control}
            name="accountId"
            label={isRefund ? 'Paid from' : 'Paid into'}
            options={accountOptions}
          />
        )}
      </RowCard>
    </FormScreen>
  );
}

export function PaymentScreen({route}: ScreenProps<'InvoicePayment'>): ReactNode {
  const {invoiceId} = route.params;
  const query = useBooksQuery(['invoicePayment', invoiceId], async session => {
    const invoice = await loadDocument(session, invoiceId);
    return {invoice, candidates: await listDepositCandidates(session, invoice)};
  });
  return (
    <QueryScreen title="Record payment" query={query}>
      {data =>
        getOutstanding(data.invoice) === 0 ? (
          <ScrollScreen title="Record payment">
            <EmptyState
              illustration="check"
              tone="success"
              title="Nothing left to pay"
              message={`${data.invoice.number} is settled, so it can’t take another payment.`}
            />
          </ScrollScreen>
        ) : (
          <PaymentForm {...data} />
        )
      }
    </QueryScreen>
  );
}
