import {zodResolver} from '@hookform/resolvers/zod';
import {CommonActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {AppButton} from '../../../components/AppButton';
import {RowCard} from '../../../components/Card';
import {SelectField, TextField} from '../../../components/forms/fields';
import {FormScreen} from '../../../components/forms/FormScreen';
import {useUnsavedChangesGuard} from '../../../components/forms/useUnsavedChangesGuard';
import {QueryScreen} from '../../../components/QueryScreen';
import {showToast} from '../../../components/toast';
import {useDatabase} from '../../../context/BooksContext';
import {useReferenceData} from '../../../context/BusinessContext';
import {useAction} from '../../../context/useAction';
import {useBooksQuery} from '../../../context/useBooksQuery';
import type {ScreenProps} from '../../../navigation/types';
import type {Contact} from '../../../platform/contacts';
import {
  CustomerInput,
  customerSchema,
  loadCustomer,
  saveCustomer,
} from '../../../services/invoices/customers';
import {listCountries} from '../../../services/setup/countries';
import type {InvoiceRoutes} from '../routes';
import {ContactImport} from './ContactImport';

const COUNTRY_OPTIONS = listCountries().map(({code, name}) => ({value: code, label: name}));

type CustomerFormProps = InvoiceRoutes['CustomerEditor'] & {title: string; values: CustomerInput};

function CustomerForm({
  title,
  values,
  customerId,
  focusField,
  returnKey,
}: CustomerFormProps): ReactNode {
  const database = useDatabase();
  const navigation = useNavigation();
  const form = useForm({defaultValues: values, resolver: zodResolver(customerSchema)});
  const {control} = form;
  const leave = useUnsavedChangesGuard(form.formState.isDirty);
  const save = useAction((input: CustomerInput) => saveCustomer(database, input, customerId), {
    onSuccess(savedId) {
      if (returnKey === undefined) {
        showToast('Customer saved');
      } else {
        navigation.dispatch({...CommonActions.setParams({customerId: savedId}), source: returnKey});
      }
      leave();
    },
  });

  function applyContact({name, company, email, address}: Contact): void {
    const options = {shouldDirty: true, shouldValidate: true};
    form.setValue('name', company || name, options);
    form.setValue('email', email, options);
    form.setValue('address', address, options);
  }

  return (
    <FormScreen
      title={title}
      footer={
        <AppButton
          title="Save customer"
          isBusy={save.isPending}
          onPress={form.handleSubmit(save.run)}
        />
      }>
      {customerId === undefined && <ContactImport onChoose={applyContact} />}
      <RowCard>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Person or company"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <TextField
          control={control}
          name="email"
          label="Email"
          placeholder="Optional"
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('address')}
        />
        <TextField
          control={control}
          name="address"
          label="Address"
          placeholder="Street, town and postcode"
          autoCapitalize="words"
          autoFocus={focusField === 'address'}
          multiline
        />
        <SelectField control={control} name="country" label="Country" options={COUNTRY_OPTIONS} />
        <TextField
          control={control}
          name="taxId"
          label="Tax ID"
          placeholder="Optional"
          hint="Start a VAT number with its country letters."
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus={focusField === 'taxId'}
        />
      </RowCard>
    </FormScreen>
  );
}

export function CustomerEditorScreen({route}: ScreenProps<'CustomerEditor'>): ReactNode {
  const {customerId} = route.params;
  const {country} = useReferenceData().business;
  const title = customerId === undefined ? 'New customer' : 'Edit customer';
  const query = useBooksQuery(['customerEditor', customerId], async session =>
    customerId === undefined
      ? {name: '', email: '', address: '', country, taxId: ''}
      : loadCustomer(session, customerId),
  );
  return (
    <QueryScreen title={title} query={query}>
      {values => <CustomerForm {...route.params} title={title} values={values} />}
    </QueryScreen>
  );
}
