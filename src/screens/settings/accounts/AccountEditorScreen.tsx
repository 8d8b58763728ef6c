import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {z} from 'zod';
import {AppButton} from '../../../components/AppButton';
import {RowCard} from '../../../components/Card';
import {createAmountSchema} from '../../../components/forms/amountSchema';
import {AmountField, DateField, TextField} from '../../../components/forms/fields';
import {FormScreen} from '../../../components/forms/FormScreen';
import {PillField} from '../../../components/forms/PillField';
import {useUnsavedChangesGuard} from '../../../components/forms/useUnsavedChangesGuard';
import {QueryScreen} from '../../../components/QueryScreen';
import {SectionHeader} from '../../../components/SectionHeader';
import {ACCOUNT_TYPES} from '../../../components/sheets/referenceOptions';
import {showErrorToast, showToast} from '../../../components/toast';
import {useDatabase} from '../../../context/BooksContext';
import {useFormatter} from '../../../context/BusinessContext';
import {useAction} from '../../../context/useAction';
import {useBooksQuery} from '../../../context/useBooksQuery';
import type {ScreenProps} from '../../../navigation/types';
import {
  AccountDraft,
  AccountInput,
  LastAccountError,
  OpeningDateError,
  accountSchema,
  deleteAccount,
  loadAccountDraft,
  saveAccount,
  setAccountArchived,
} from '../../../services/settings/accounts';
import {LockedPeriodError} from '../../../services/settings/lockDate';
import {DuplicateValueError} from '../../../services/settings/names';
import {ArchiveCard} from '../ArchiveCard';
import {applyBalanceSign, formatBalanceInput, listSignOptions} from './balanceInput';

const TYPE_OPTIONS = accountSchema.shape.type.options.map(value => ({
  value,
  label: ACCOUNT_TYPES[value].label,
}));

function describeArchiveError(error: unknown): string | undefined {
  return error instanceof LastAccountError
    ? 'This is your only account. Add another one first.'
    : undefined;
}

function AccountForm({title, draft}: {title: string; draft: AccountDraft}): ReactNode {
  const {id} = draft;
  const database = useDatabase();
  const formatter = useFormatter();
  const navigation = useNavigation<ScreenProps<'AccountEditor'>['navigation']>();
  const schema = accountSchema
    .extend({
      amount: createAmountSchema(formatter, 'any'),
      isOwed: z.boolean(),
      openingDate: z.string(),
    })
    .transform(({amount, isOwed, ...values}): AccountInput => ({
      ...values,
      id,
      openingBalance: applyBalanceSign(amount, isOwed),
    }));
  const {control, formState, getValues, handleSubmit, setError, setValue} = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: draft.name,
      type: draft.type,
      openingDate: draft.openingDate,
      ...formatBalanceInput(formatter, draft.type, draft.openingBalance || null),
    },
  });
  const type = useWatch({control, name: 'type'});
  const leaveScreen = useUnsavedChangesGuard(formState.isDirty);
  const save = useAction((input: AccountInput) => saveAccount(database, input), {
    onSuccess() {
      showToast('Account saved');
      leaveScreen();
    },
    onError(message, error) {
      if (error instanceof DuplicateValueError) {
        setError('name', {message: 'Another account has this name.'});
      } else if (error instanceof OpeningDateError) {
        const firstDate = formatter.formatDate(error.firstTransactionDate);
        setError('openingDate', {
          message: `Your first transaction is on ${firstDate}. Use the balance from the start of that day or earlier.`,
        });
      } else if (error instanceof LockedPeriodError) {
        setError('openingDate', {message});
      } else {
        showErrorToast(message);
      }
    },
  });

  function applyUsualSign(newType: AccountDraft['type']): void {
    if (getValues('amount') === '') {
      setValue('isOwed', newType === 'card');
    }
  }

  return (
    <FormScreen
      title={title}
      footer={<AppButton title="Save" isBusy={save.isPending} onPress={handleSubmit(save.run)} />}>
      <RowCard>
        <PillField
          control={control}
          name="type"
          label="Type"
          options={TYPE_OPTIONS}
          onChange={applyUsualSign}
        />
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Such as Savings"
          autoCapitalize="words"
        />
      </RowCard>
      <View>
        <SectionHeader title="Opening balance" />
        <RowCard>
          <PillField
            control={control}
            name="isOwed"
            label="Side of the balance"
            options={listSignOptions(type)}
          />
          <AmountField control={control} name="amount" label="Amount" />
          <DateField
            control={control}
            name="openingDate"
            label="At start of"
            hint="The balance before your first transaction in these books. It doesn’t count as income."
          />
        </RowCard>
      </View>
      {id !== undefined && (
        <ArchiveCard
          noun="account"
          name={draft.name}
          isArchived={draft.archived}
          isDeletable={draft.isDeletable}
          setArchived={isArchived => setAccountArchived(database, id, isArchived)}
          deleteItem={() => deleteAccount(database, id)}
          describeError={describeArchiveError}
          onArchiveChange={navigation.goBack}
          onDelete={() => leaveScreen(() => navigation.popTo('Accounts'))}
        />
      )}
    </FormScreen>
  );
}

export function AccountEditorScreen({route}: ScreenProps<'AccountEditor'>): ReactNode {
  const {accountId, opening} = route.params;
  const title = accountId === undefined ? 'New account' : 'Edit account';
  const query = useBooksQuery(['accountDraft', accountId], session =>
    loadAccountDraft(session, accountId),
  );
  return (
    <QueryScreen title={title} query={query}>
      {draft => <AccountForm title={title} draft={{...draft, ...opening}} />}
    </QueryScreen>
  );
}
