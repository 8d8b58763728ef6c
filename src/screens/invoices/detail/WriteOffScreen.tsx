import {zodResolver} from '@hookform/resolvers/zod';
import {ReactNode, useState} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';
import {z} from 'zod';
import {AppButton} from '../../../components/AppButton';
import {RowCard} from '../../../components/Card';
import {createAmountSchema} from '../../../components/forms/amountSchema';
import {AmountField, DateField} from '../../../components/forms/fields';
import {FormScreen} from '../../../components/forms/FormScreen';
import {useUnsavedChangesGuard} from '../../../components/forms/useUnsavedChangesGuard';
import {Notice} from '../../../components/Notice';
import {QueryScreen} from '../../../components/QueryScreen';
import {RadioRow} from '../../../components/RadioRow';
import {SectionHeader} from '../../../components/SectionHeader';
import {showErrorToast, showToast} from '../../../components/toast';
import {useDatabase} from '../../../context/BooksContext';
import {useFormatter} from '../../../context/BusinessContext';
import {useToday} from '../../../context/PlatformContext';
import {useBooksQuery} from '../../../context/useBooksQuery';
import type {ScreenProps} from '../../../navigation/types';
import {loadDocument} from '../../../services/invoices/documentStore';
import {OverpaymentError} from '../../../services/invoices/errors';
import {getOutstanding} from '../../../services/invoices/outstanding';
import {proposeWriteOffReason} from '../../../services/invoices/settlementDefaults';
import {WriteOffInput, writeOffInvoice} from '../../../services/invoices/writeOffs';
import type {SalesDocument} from '../../../types/invoices';
import {useInvoiceAction} from '../useInvoiceAction';
import {BalanceCard} from './BalanceCard';

const REASONS = [
  {value: 'bankFee', title: 'Bank fee', subtitle: 'It was paid, but a bank kept it'},
  {value: 'badDebt', title: 'Bad debt', subtitle: 'The customer will not pay it'},
] as const;

function WriteOffForm({invoice}: {invoice: SalesDocument}): ReactNode {
  const database = useDatabase();
  const formatter = useFormatter();
  const today = useToday();
  const outstanding = getOutstanding(invoice);
  const [reason, setReason] = useState(proposeWriteOffReason(invoice));
  const form = useForm({
    defaultValues: {amount: formatter.formatAmountInput(outstanding), date: today},
    resolver: zodResolver(
      z.object({
        amount: createAmountSchema(formatter),
        date: z
          .string()
          .refine(
            date => date >= invoice.issueDate && date <= today,
            'Choose a day from the invoice’s date to today.',
          ),
      }),
    ),
  });
  const leave = useUnsavedChangesGuard(form.formState.isDirty);
  const save = useInvoiceAction((input: WriteOffInput) => writeOffInvoice(database, input), {
    onSuccess({amount}) {
      leave();
      showToast(`${formatter.formatMoney(amount)} written off`);
    },
    onError: (message, error) =>
      error instanceof OverpaymentError
        ? form.setError('amount', {message})
        : showErrorToast(message),
  });
  const submit = form.handleSubmit(values => save.run({...values, reason, invoiceId: invoice.id}));

  return (
    <FormScreen
      title="Write off"
      footer={<AppButton title="Write it off" isBusy={save.isPending} onPress={submit} />}>
      <BalanceCard invoice={invoice} />
      <View>
        <SectionHeader title="Why won’t it arrive?" />
        <RowCard>
          {REASONS.map(({value, ...text}) => (
            <RadioRow
              key={value}
              {...text}
              isSelected={value === reason}
              onSelect={() => setReason(value)}
            />
          ))}
        </RowCard>
      </View>
      <RowCard>
        <AmountField control={form.control} name="amount" label="Amount" selectTextOnFocus />
        <DateField control={form.control} name="date" label="Date" />
      </RowCard>
      {invoice.taxTotal > 0 && (
        <Notice text="A write-off leaves the tax you charged as it is. If you agreed a lower price, create a credit note instead." />
      )}
    </FormScreen>
  );
}

export function WriteOffScreen({route}: ScreenProps<'InvoiceWriteOff'>): ReactNode {
  const {invoiceId} = route.params;
  const query = useBooksQuery(['invoice', invoiceId], session => loadDocument(session, invoiceId));
  return (
    <QueryScreen title="Write off" query={query}>
      {invoice => <WriteOffForm invoice={invoice} />}
    </QueryScreen>
  );
}
