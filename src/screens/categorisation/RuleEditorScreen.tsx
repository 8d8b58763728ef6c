import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {AppButton} from '../../components/AppButton';
import {RowCard} from '../../components/Card';
import {AmountField, SelectField, TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {PillField} from '../../components/forms/PillField';
import {useUnsavedChangesGuard} from '../../components/forms/useUnsavedChangesGuard';
import {useProgressDialog} from '../../components/ProgressDialog';
import {QueryScreen} from '../../components/QueryScreen';
import {listCategoryOptions} from '../../components/sheets/referenceOptions';
import {showToast} from '../../components/toast';
import {useDatabase} from '../../context/BooksContext';
import {useFormatter, useReferenceData} from '../../context/BusinessContext';
import {useAction} from '../../context/useAction';
import {useBooksQuery} from '../../context/useBooksQuery';
import type {ScreenProps} from '../../navigation/types';
import {loadRules} from '../../services/categorisation/categoriser';
import {OPERATOR_LABELS} from '../../services/categorisation/matchRules';
import {RuleInput, deleteRule, restoreRule, saveRule} from '../../services/categorisation/rules';
import {OPERATORS_BY_FIELD} from '../../services/categorisation/ruleValidation';
import type {Rule} from '../../types';
import {formatCount} from '../../utils/text';
import {RuleMatches} from './RuleMatches';
import {RuleSubmission, createRuleSchema, createRuleValues} from './ruleForm';
import {FIELD_LABELS} from './ruleText';

const FIELD_OPTIONS = (['payee', 'note', 'amount'] as const).map(value => ({
  value,
  label: FIELD_LABELS[value],
}));

interface RuleFormProps {
  title: string;
  rule?: Rule;
  draft?: Partial<RuleInput>;
}

function RuleForm({title, rule, draft = {}}: RuleFormProps): ReactNode {
  const database = useDatabase();
  const formatter = useFormatter();
  const reference = useReferenceData();
  const runWithProgress = useProgressDialog();
  const {control, clearErrors, formState, handleSubmit, setValue} = useForm({
    resolver: zodResolver(createRuleSchema(formatter)),
    defaultValues: createRuleValues(formatter, rule ?? draft),
  });
  const [field, op] = useWatch({control, name: ['field', 'op']});
  const leaveScreen = useUnsavedChangesGuard(formState.isDirty);
  const save = useAction(
    ({isAppliedToExisting, isFirst, ...input}: RuleSubmission) =>
      runWithProgress('Applying the rule', options =>
        saveRule(database, {...input, id: rule?.id}, {isAppliedToExisting, isFirst}, options),
      ),
    {
      onSuccess({changedCount}) {
        showToast(
          changedCount > 0
            ? `Rule saved. ${formatCount(changedCount, 'transaction')} updated.`
            : 'Rule saved',
        );
        leaveScreen();
      },
    },
  );
  const restore = useAction((deletedRule: Rule) =>
    runWithProgress('Restoring the rule', options => restoreRule(database, deletedRule, options)),
  );
  const remove = useAction(
    (deletedRule: Rule) =>
      runWithProgress('Deleting the rule', options => deleteRule(database, deletedRule, options)),
    {
      onSuccess(_, deletedRule) {
        showToast('Rule deleted', {title: 'Undo', onPress: () => restore.run(deletedRule)});
        leaveScreen();
      },
    },
  );

  function resetForField(newField: Rule['field']): void {
    // `field` is still the previous field here. Text and amounts share no operator list or value.
    if (newField === 'amount' || field === 'amount') {
      setValue('op', newField === 'amount' ? 'equals' : 'contains');
      setValue('value', '');
      clearErrors('value');
    }
  }

  return (
    <FormScreen
      title={title}
      actions={
        rule && [{icon: 'trash-can-outline', label: 'Delete rule', onPress: () => remove.run(rule)}]
      }
      footer={
        <AppButton title="Save rule" isBusy={save.isPending} onPress={handleSubmit(save.run)} />
      }>
      <RowCard>
        <PillField
          control={control}
          name="field"
          label="Field to match"
          options={FIELD_OPTIONS}
          onChange={resetForField}
        />
        <SelectField
          control={control}
          name="op"
          label="Condition"
          options={OPERATORS_BY_FIELD[field].map(value => ({value, label: OPERATOR_LABELS[value]}))}
        />
        {field === 'amount' ? (
          <AmountField control={control} name="value" label="Amount" hint="Money in or out." />
        ) : (
          <TextField
            control={control}
            name="value"
            label={op === 'regex' ? 'Pattern' : 'Text'}
            placeholder={op === 'regex' ? 'Such as shell|esso' : 'Such as fuel'}
            hint={
              field === 'payee'
                ? 'Compared with the bank’s original text. Capitals don’t matter.'
                : 'Capitals don’t matter.'
            }
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <SelectField
          control={control}
          name="categoryId"
          label="Category"
          options={listCategoryOptions(reference)}
          fallbackLabel={rule && `${reference.categories.get(rule.categoryId)?.name} (archived)`}
        />
      </RowCard>
      <RuleMatches
        control={control}
        ruleId={rule?.id}
        hasValueError={formState.errors.value !== undefined}
      />
    </FormScreen>
  );
}

export function RuleEditorScreen({route}: ScreenProps<'RuleEditor'>): ReactNode {
  const {ruleId, draft} = route.params;
  const title = ruleId === undefined ? 'New rule' : 'Edit rule';
  const query = useBooksQuery(['rules'], loadRules);
  return (
    <QueryScreen title={title} query={query}>
      {rules => (
        <RuleForm title={title} rule={rules.find(rule => rule.id === ruleId)} draft={draft} />
      )}
    </QueryScreen>
  );
}
