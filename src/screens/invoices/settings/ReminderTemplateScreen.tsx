import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {Control, useController, useForm, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {AppTextInput} from '../../../components/AppTextInput';
import {Card} from '../../../components/Card';
import {FormScreen} from '../../../components/forms/FormScreen';
import {useUnsavedChangesGuard} from '../../../components/forms/useUnsavedChangesGuard';
import {Notice} from '../../../components/Notice';
import {QueryScreen} from '../../../components/QueryScreen';
import {SectionHeader} from '../../../components/SectionHeader';
import {showToast} from '../../../components/toast';
import {useDatabase} from '../../../context/BooksContext';
import {useFormatter, useReferenceData} from '../../../context/BusinessContext';
import {useToday} from '../../../context/PlatformContext';
import {useAction} from '../../../context/useAction';
import {useBooksQuery} from '../../../context/useBooksQuery';
import {
  DEFAULT_INVOICE_SETTINGS,
  loadInvoiceSettings,
  updateInvoiceSettings,
} from '../../../services/invoices/invoiceSettings';
import {
  PLACEHOLDER_NAMES,
  PlaceholderValues,
  fillTemplate,
  findUnknownPlaceholder,
} from '../../../services/invoices/mailText';
import {formatDocumentNumber} from '../../../services/invoices/numbering';

const TITLE = 'Reminder email';
const PLACEHOLDER_LIST = PLACEHOLDER_NAMES.map(name => `{${name}}`).join(', ');

const textSchema = z
  .string()
  .trim()
  .min(1, 'This can’t be empty.')
  .refine(text => findUnknownPlaceholder(text) === undefined, {
    error: ({input}) =>
      `${findUnknownPlaceholder(String(input))} can’t be filled in. Check its spelling.`,
  });
const templateSchema = z.object({reminderSubject: textSchema, reminderBody: textSchema});

type Template = z.infer<typeof templateSchema>;

function useExampleValues(): PlaceholderValues {
  const {business} = useReferenceData();
  const {formatMoney, formatDate, minorDigits} = useFormatter();
  return {
    customer: 'Alex Morgan',
    number: formatDocumentNumber({prefix: business.invoicePrefix, nextNo: business.nextInvoiceNo}),
    amount: formatMoney(250 * 10 ** minorDigits),
    'due date': formatDate(useToday(), 'long'),
    business: business.name,
  };
}

interface TemplateFieldProps {
  control: Control<Template>;
  name: keyof Template;
  label: string;
}

/** Takes the card's whole width, which a form row beside its label would not leave for a letter. */
function TemplateField({control, name, label}: TemplateFieldProps): ReactNode {
  const {field, fieldState} = useController({control, name});
  const isBody = name === 'reminderBody';
  return (
    <View>
      <SectionHeader title={label} />
      <Card style={styles.card}>
        <AppTextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          multiline
          submitBehavior={isBody ? 'newline' : 'blurAndSubmit'}
          style={[styles.input, isBody && styles.bodyInput]}
        />
        {fieldState.error && (
          <AppText role="alert" variant="caption" color="error">
            {fieldState.error.message}
          </AppText>
        )}
      </Card>
    </View>
  );
}

function TemplateForm({reminderSubject, reminderBody}: Template): ReactNode {
  const database = useDatabase();
  const exampleValues = useExampleValues();
  const form = useForm({
    defaultValues: {reminderSubject, reminderBody},
    resolver: zodResolver(templateSchema),
  });
  const {control} = form;
  const [subject, body] = useWatch({control, name: ['reminderSubject', 'reminderBody']});
  const leave = useUnsavedChangesGuard(form.formState.isDirty);
  const save = useAction((template: Template) => updateInvoiceSettings(database, template), {
    onSuccess() {
      leave();
      showToast('Reminder email saved');
    },
  });

  function restoreDefaults(): void {
    for (const name of ['reminderSubject', 'reminderBody'] as const) {
      form.setValue(name, DEFAULT_INVOICE_SETTINGS[name], {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return (
    <FormScreen
      title={TITLE}
      footer={
        <>
          <AppButton kind="secondary" title="Reset wording" onPress={restoreDefaults} />
          <AppButton title="Save" isBusy={save.isPending} onPress={form.handleSubmit(save.run)} />
        </>
      }>
      <TemplateField control={control} name="reminderSubject" label="Subject" />
      <TemplateField control={control} name="reminderBody" label="Message" />
      <Notice text={`These are filled in for you: ${PLACEHOLDER_LIST}.`} />
      <View>
        <SectionHeader title="Example" />
        <Card style={styles.card}>
          <AppText variant="strong">{fillTemplate(subject, exampleValues)}</AppText>
          <AppText>{fillTemplate(body, exampleValues)}</AppText>
        </Card>
      </View>
    </FormScreen>
  );
}

export function ReminderTemplateScreen(): ReactNode {
  const query = useBooksQuery(['reminderTemplate'], loadInvoiceSettings);
  return (
    <QueryScreen title={TITLE} query={query}>
      {settings => <TemplateForm {...settings} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  card: {gap: 12},
  input: {textAlignVertical: 'top'},
  bodyInput: {minHeight: 230},
});
