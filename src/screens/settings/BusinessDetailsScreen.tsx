import {zodResolver} from '@hookform/resolvers/zod';
import {ReactNode, useEffect} from 'react';
import {FormProvider, useForm, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {RowCard} from '../../components/Card';
import {FormScreen} from '../../components/forms/FormScreen';
import {TextField, ToggleField} from '../../components/forms/fields';
import {useUnsavedChangesGuard} from '../../components/forms/useUnsavedChangesGuard';
import {QueryScreen} from '../../components/QueryScreen';
import {SectionHeader} from '../../components/SectionHeader';
import {showToast} from '../../components/toast';
import {useBooks} from '../../context/BooksContext';
import {useReferenceData} from '../../context/BusinessContext';
import {usePlatform} from '../../context/PlatformContext';
import {useAction} from '../../context/useAction';
import {useBooksQuery} from '../../context/useBooksQuery';
import type {ScreenProps} from '../../navigation/types';
import {
  BusinessDetails,
  businessDetailsSchema,
  isCurrencyFixed,
  saveBusinessDetails,
} from '../../services/settings/businessDetails';
import {removeUnusedLogos} from '../../services/settings/logo';
import {getTaxName} from '../../services/setup/countryDefaults';
import {BusinessBasicsCard} from '../setup/BusinessBasicsCard';
import {LogoField} from './LogoField';

const TITLE = 'Business details';

interface BusinessFormProps {
  hasFixedCurrency: boolean;
  focusField?: keyof BusinessDetails;
}

function BusinessForm({hasFixedCurrency, focusField}: BusinessFormProps): ReactNode {
  const books = useBooks();
  const {files} = usePlatform();
  const {business} = useReferenceData();
  const form = useForm<BusinessDetails>({
    resolver: zodResolver(businessDetailsSchema),
    defaultValues: business,
  });
  const {control, setFocus} = form;
  const [country, logoPath] = useWatch({control, name: ['country', 'logoPath']});
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);
  const save = useAction(
    async (details: BusinessDetails) => {
      await saveBusinessDetails(books.database, details);
      await removeUnusedLogos(books, files);
    },
    {
      onSuccess(_, {isTaxRegistered}) {
        const isNewlyRegistered = isTaxRegistered && !business.isTaxRegistered;
        showToast(
          isNewlyRegistered ? 'Saved. Check your rates in Tax codes.' : 'Business details saved',
        );
        leaveScreen();
      },
    },
  );

  useEffect(() => {
    if (focusField) {
      setFocus(focusField);
    }
  }, [focusField, setFocus]);

  return (
    <FormScreen
      title={TITLE}
      footer={
        <AppButton title="Save" isBusy={save.isPending} onPress={form.handleSubmit(save.run)} />
      }>
      <FormProvider {...form}>
        <BusinessBasicsCard isCurrencyFixed={hasFixedCurrency} />
      </FormProvider>
      <View>
        <SectionHeader title="Tax and registration" />
        <RowCard>
          <ToggleField
            control={control}
            name="isTaxRegistered"
            label={`Registered for ${getTaxName(country)}`}
            hint="Applies to what you add from now on."
          />
          <TextField
            control={control}
            name="taxId"
            label="Tax ID"
            placeholder={`Your ${getTaxName(country)} number`}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name="registrationNumber"
            label="Registration number"
            placeholder="Company or trade number"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </RowCard>
      </View>
      <View>
        <SectionHeader title="On your invoices" />
        <RowCard>
          <LogoField
            logoPath={logoPath}
            onChange={path => form.setValue('logoPath', path, {shouldDirty: true})}
          />
          <TextField
            control={control}
            name="address"
            label="Address"
            placeholder="Street, town and postcode"
            multiline
          />
          <TextField
            control={control}
            name="email"
            label="Email"
            placeholder="Optional"
            keyboardType="email-address"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name="phone"
            label="Phone"
            placeholder="Optional"
            keyboardType="phone-pad"
            autoComplete="tel"
          />
          <TextField
            control={control}
            name="paymentDetails"
            label="Payment details"
            placeholder="Bank, account number or IBAN"
            multiline
          />
        </RowCard>
      </View>
      <AppText variant="caption" align="center">
        Invoices you have already issued keep their details.
      </AppText>
    </FormScreen>
  );
}

export function BusinessDetailsScreen({route}: ScreenProps<'BusinessDetails'>): ReactNode {
  const query = useBooksQuery(['isCurrencyFixed'], isCurrencyFixed);
  return (
    <QueryScreen title={TITLE} query={query}>
      {isFixed => <BusinessForm hasFixedCurrency={isFixed} focusField={route.params.focusField} />}
    </QueryScreen>
  );
}
