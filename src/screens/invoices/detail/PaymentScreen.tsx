import {zodResolver} from '@hookform/resolvers/zod';
import {ReactNode, useState} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';
import {z} from 'zod';
import {AppButton} from '../../../components/AppButton';
import {RowCard} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {createAmountSchema} from '../../../components/forms/amountSchema';
import {AmountField, DateField, SelectField} from '../../../components/forms/fields';
import {FormScreen} from '../../../components/forms/FormScreen';
import {useUnsavedChangesGuard} from '../../../components/forms/useUnsavedChangesGuard';
import {MoneyText} from '../../../components/MoneyText';
import {QueryScreen} from '../../../components/QueryScreen';
import {ScrollScreen} from '../../../components/Screen';
import {SectionHeader} from '../../../components/SectionHeader';
import {listAccountOptions} from '../../../components/sheets/referenceOptions';
import {TextButton} from '../../../components/TextButton';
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
import type {SalesDocument} from '../../../types/invoices';
import {useInvoiceAction} from '../useInvoiceAction';
import {formatNearDate} from '../wording';
import {BalanceCard} from './BalanceCard';
import {ChoiceRow} from './ChoiceRow';

interface PaymentFormProps {
  invoice: SalesDocument;
  candidates: DepositCandidate[];
}

const INITIAL_CANDIDATE_COUNT = 3;

function describeFit(candidate: DepositCandidate): string | false {
  if (candidate.namesInvoice) {
    return 'names this invoice';
  }
  if (candidate.isSameAmount) {
    return candidate.namesCustomer ? 'same amount and customer' : 'same amount';
  }
  return candidate.namesCustomer && 'same customer';
}

function PaymentForm({invoice, candidates}: PaymentFormProps): ReactNode {
  const database = useDatabase();
  const formatter = useFormatter();
  const today = useToday();
  const accountOptions = listAccountOptions(useReferenceData());
  const isRefund = getOutstanding(invoice) < 0;
  const noun = isRefund ? 'refund' : 'payment';
  const [deposit, setDeposit] = useState(candidates.find(isLikelyDeposit) ?? null);
  const [visibleCount, setVisibleCount] = useState(INITIAL_CANDIDATE_COUNT);

  function formatSuggestedAmount(candidate: DepositCandidate | null): string {
    const limit = candidate?.unlinkedAmount ?? Infinity;
    return formatter.formatAmountInput(Math.min(Math.abs(getOutstanding(invoice)), limit));
  }

  const form = useForm({
    defaultValues: {
      amount: formatSuggestedAmount(deposit),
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
    form.setValue('amount', formatSuggestedAmount(candidate), {shouldValidate: true});
  }

  return (
    <FormScreen
      title={`Record ${noun}`}
      footer={<AppButton title={`Save ${noun}`} isBusy={save.isPending} onPress={submit} />}>
      <BalanceCard invoice={invoice} />
      {candidates.length > 0 && (
        <View>
          <SectionHeader
            title="Is it already in your books?"
            trailing={
              candidates.length > visibleCount && (
                <TextButton title="Show more" onPress={() => setVisibleCount(candidates.length)} />
              )
            }
          />
          <RowCard>
            {candidates.slice(0, visibleCount).map(candidate => (
              <ChoiceRow
                key={candidate.id}
                title={candidate.displayPayee}
                subtitle={[formatNearDate(formatter, candidate.date, today), describeFit(candidate)]
                  .filter(text => text)
                  .join(' · ')}
                trailing={<MoneyText amount={candidate.unlinkedAmount} />}
                isSelected={candidate.id === deposit?.id}
                onPress={() => selectDeposit(candidate)}
              />
            ))}
            <ChoiceRow
              title="No, add it"
              subtitle="A later import will recognise it"
              isSelected={deposit === null}
              onPress={() => selectDeposit(null)}
            />
          </RowCard>
        </View>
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
