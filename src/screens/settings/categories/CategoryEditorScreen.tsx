import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {RowCard} from '../../../components/Card';
import {ValueRow} from '../../../components/forms/FieldRow';
import {SelectField, TextField} from '../../../components/forms/fields';
import {FormScreen} from '../../../components/forms/FormScreen';
import {PillField} from '../../../components/forms/PillField';
import {useUnsavedChangesGuard} from '../../../components/forms/useUnsavedChangesGuard';
import {Notice} from '../../../components/Notice';
import {useProgressDialog} from '../../../components/ProgressDialog';
import {QueryScreen} from '../../../components/QueryScreen';
import {SectionHeader} from '../../../components/SectionHeader';
import {showErrorToast, showToast} from '../../../components/toast';
import {useDatabase} from '../../../context/BooksContext';
import {useReferenceData} from '../../../context/BusinessContext';
import {useAction} from '../../../context/useAction';
import {useBooksQuery} from '../../../context/useBooksQuery';
import type {ScreenProps} from '../../../navigation/types';
import {
  CategoryInput,
  CategoryUsage,
  categorySchema,
  deleteCategory,
  findCategoryUsage,
  proposeLedgerCode,
  saveCategory,
  setCategoryArchived,
} from '../../../services/settings/categories';
import {LockedPeriodError} from '../../../services/settings/lockDate';
import {DuplicateValueError} from '../../../services/settings/names';
import {listDefaultTaxCodes} from '../../../services/settings/taxCodes';
import type {Category} from '../../../types';
import {PALETTE} from '../../../utils/palette';
import {ArchiveCard} from '../ArchiveCard';
import {CategoryStyleCard, NEW_CATEGORY_ICON} from './CategoryStyleCard';
import {CATEGORY_TYPE_OPTIONS} from './categoryTypes';

interface CategoryFormProps {
  title: string;
  /** Null for a new category. */
  usage: CategoryUsage | null;
  initialType: Category['type'];
}

function CategoryForm({title, usage, initialType}: CategoryFormProps): ReactNode {
  const category = usage?.category;
  const database = useDatabase();
  const reference = useReferenceData();
  const navigation = useNavigation();
  const runWithProgress = useProgressDialog();
  const {control, formState, getValues, handleSubmit, setError, setValue} = useForm({
    resolver: zodResolver(categorySchema),
    defaultValues: category ?? {
      name: '',
      type: initialType,
      ledgerCode: proposeLedgerCode(reference, initialType),
      icon: NEW_CATEGORY_ICON,
      color: PALETTE.blue,
      defaultTaxCodeId: null,
    },
  });
  const [type, icon, color] = useWatch({control, name: ['type', 'icon', 'color']});
  const taxOptions = listDefaultTaxCodes(reference, type).map(({id, code}) => ({
    value: id,
    label: code,
  }));
  const leaveScreen = useUnsavedChangesGuard(formState.isDirty);
  const save = useAction(
    (input: CategoryInput) =>
      runWithProgress('Updating transactions', options =>
        saveCategory(database, {...input, id: category?.id}, options),
      ),
    {
      onSuccess() {
        showToast('Category saved');
        leaveScreen();
      },
      onError(message, error) {
        if (error instanceof DuplicateValueError && error.field === 'name') {
          setError('name', {message: 'Another category has this name. It may be archived.'});
        } else if (error instanceof DuplicateValueError) {
          setError('ledgerCode', {message: 'This code is taken. Choose another.'});
        } else if (error instanceof LockedPeriodError) {
          showErrorToast(
            'This would change locked transactions. Unlock the books in Settings first.',
          );
        } else {
          showErrorToast(message);
        }
      },
    },
  );

  function applyTypeDefaults(newType: Category['type']): void {
    // `type` is still the previous type here.
    if (getValues('ledgerCode') === proposeLedgerCode(reference, type)) {
      setValue('ledgerCode', proposeLedgerCode(reference, newType));
    }
    setValue('defaultTaxCodeId', null);
  }

  return (
    <FormScreen
      title={title}
      footer={<AppButton title="Save" isBusy={save.isPending} onPress={handleSubmit(save.run)} />}>
      <RowCard>
        {!usage?.isTypeFixed && (
          <PillField
            control={control}
            name="type"
            label="Type"
            options={CATEGORY_TYPE_OPTIONS}
            onChange={applyTypeDefaults}
          />
        )}
        <TextField control={control} name="name" label="Name" placeholder="What you call it" />
        {usage?.isTypeFixed && (
          <ValueRow
            label="Type"
            value={CATEGORY_TYPE_OPTIONS.find(option => option.value === type)?.label}
            hint={
              usage.category.key === null
                ? 'Fixed, because invoices use this category.'
                : 'A built-in category keeps its type.'
            }
          />
        )}
        {taxOptions.length > 0 && (
          <SelectField
            control={control}
            name="defaultTaxCodeId"
            label="Usual tax"
            options={[{value: null, label: 'No tax'}, ...taxOptions]}
          />
        )}
        <TextField
          control={control}
          name="ledgerCode"
          label="Ledger code"
          autoCapitalize="characters"
          autoCorrect={false}
          hint={
            type === 'transfer' && !category?.key
              ? 'Start with 1 for something you own, 2 for a debt or 3 for the owner’s money.'
              : 'Used in the journal for your accountant.'
          }
        />
      </RowCard>
      {usage && !usage.isDeletable && type !== usage.category.type && (
        <Notice
          tone="warning"
          text={`Everything in this category moves with it, so past reports change${type === 'transfer' ? ' and its tax is removed' : ''}.`}
        />
      )}
      <View>
        <SectionHeader title="Colour and icon" />
        <CategoryStyleCard
          icon={icon}
          color={color}
          onChangeIcon={value => setValue('icon', value, {shouldDirty: true})}
          onChangeColor={value => setValue('color', value, {shouldDirty: true})}
        />
      </View>
      {usage && (
        <ArchiveCard
          noun="category"
          name={usage.category.name}
          isArchived={usage.category.archived}
          isDeletable={usage.isDeletable}
          setArchived={isArchived => setCategoryArchived(database, usage.category.id, isArchived)}
          deleteItem={() => deleteCategory(database, usage.category.id)}
          onArchiveChange={navigation.goBack}
          onDelete={leaveScreen}
        />
      )}
    </FormScreen>
  );
}

export function CategoryEditorScreen({route}: ScreenProps<'CategoryEditor'>): ReactNode {
  const {categoryId, type = 'expense'} = route.params;
  const title = categoryId === undefined ? 'New category' : 'Edit category';
  const query = useBooksQuery(['categoryUsage', categoryId], async session =>
    categoryId === undefined ? null : findCategoryUsage(session, categoryId),
  );
  return (
    <QueryScreen title={title} query={query}>
      {usage => <CategoryForm title={title} usage={usage} initialType={type} />}
    </QueryScreen>
  );
}
