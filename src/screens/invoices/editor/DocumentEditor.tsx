import {zodResolver} from '@hookform/resolvers/zod';
import {ReactNode, useEffect, useState} from 'react';
import {FieldErrors, useForm} from 'react-hook-form';
import {AppButton} from '../../../components/AppButton';
import {RowCard} from '../../../components/Card';
import {TextField} from '../../../components/forms/fields';
import {FormScreen} from '../../../components/forms/FormScreen';
import {Notice} from '../../../components/Notice';
import {hideToast, showErrorToast} from '../../../components/toast';
import {useDatabase} from '../../../context/BooksContext';
import {useFormatter, useReferenceData} from '../../../context/BusinessContext';
import {useToday} from '../../../context/PlatformContext';
import type {Action} from '../../../context/useAction';
import type {EditorData} from '../../../services/invoices/documentDetail';
import {saveDraft} from '../../../services/invoices/drafts';
import {DOCUMENT_NAMES} from '../../../services/invoices/documentNames';
import {saveTemplate} from '../../../services/invoices/repeatingInvoices';
import {createEditorSchema} from './editorSchema';
import {EditorValues, convertToDraftInput, createInitialValues} from './editorValues';
import {HeaderFields} from './HeaderFields';
import {LineList} from './LineList';
import {MissingDetailsNotice} from './MissingDetailsNotice';
import {useAutosave} from './useAutosave';
import {useEditorActions} from './useEditorActions';

interface DocumentEditorProps {
  data: EditorData;
  draftId?: number;
  /** Preselects a customer, also when it changes: the customer editor returns its result this way. */
  customerId?: number;
}

/** The one editor of invoices, credit notes, quotes and repeating invoices. */
export function DocumentEditor({data, draftId, customerId}: DocumentEditorProps): ReactNode {
  const database = useDatabase();
  const reference = useReferenceData();
  const formatter = useFormatter();
  const today = useToday();
  const isNew = draftId === undefined;
  const isTemplate = data.kind === 'repeating';
  const name = DOCUMENT_NAMES[data.kind].toLowerCase();

  const [defaultValues] = useState(() => ({
    ...createInitialValues(data, {reference, formatter, today, isNew}),
    ...(customerId !== undefined && {customerId}),
  }));
  const form = useForm<EditorValues>({
    defaultValues,
    resolver: zodResolver(createEditorSchema(data, formatter, today)),
  });
  const [openIndex, setOpenIndex] = useState(defaultValues.lines.length === 1 ? 0 : null);
  const autosave = useAutosave(form, draftId, (values, id) =>
    (isTemplate ? saveTemplate : saveDraft)(
      database,
      convertToDraftInput(values, data, formatter),
      id,
    ),
  );
  const actions = useEditorActions(data, autosave);

  useEffect(() => {
    if (customerId !== undefined) {
      form.setValue('customerId', customerId);
      form.clearErrors('customerId');
    }
  }, [form, customerId]);

  /** The field at fault may be closed or scrolled out of view. */
  function revealErrors(errors: FieldErrors<EditorValues>): void {
    const invalidIndex = form.getValues('lines').findIndex((_, index) => errors.lines?.[index]);
    if (invalidIndex >= 0) {
      setOpenIndex(invalidIndex);
    }
    showErrorToast(errors.customerId?.message ?? 'Check the fields marked in red.');
  }

  function renderSubmitButton(title: string, action: Action<void>): ReactNode {
    const submit = form.handleSubmit(() => {
      hideToast();
      return action.run();
    }, revealErrors);
    return <AppButton title={title} isBusy={action.isPending} onPress={submit} />;
  }

  const isActive = data.schedule?.isActive === true;
  const templateButtons = (
    <>
      {isActive && <AppButton kind="secondary" title="Pause" onPress={actions.pause.run} />}
      {renderSubmitButton(isActive ? 'Save' : 'Start repeating', actions.start)}
    </>
  );
  const draftButtons = (
    <>
      <AppButton kind="secondary" title="Preview PDF" onPress={actions.preview.run} />
      {renderSubmitButton(`Issue ${name}`, actions.issue)}
    </>
  );

  return (
    <FormScreen
      title={isTemplate ? DOCUMENT_NAMES.repeating : `${isNew ? 'New' : 'Draft'} ${name}`}
      actions={[{icon: 'trash-can-outline', label: `Delete ${name}`, onPress: actions.remove.run}]}
      footer={isTemplate ? templateButtons : draftButtons}>
      {autosave.failure !== null && <Notice tone="error" text={`Not saved. ${autosave.failure}`} />}
      {data.kind === 'creditNote' && (
        <Notice text="To credit only part of the invoice, change or remove items." />
      )}
      {isTemplate && <Notice text="On each date, a draft is ready for you to check and issue." />}
      {data.kind === 'invoice' && <MissingDetailsNotice />}
      <HeaderFields form={form} data={data} />
      <LineList form={form} data={data} openIndex={openIndex} onOpen={setOpenIndex} />
      <RowCard>
        <TextField
          control={form.control}
          name="reference"
          label="Reference"
          placeholder="Their order number"
          maxLength={80}
        />
        <TextField
          control={form.control}
          name="notes"
          label="Notes"
          placeholder={
            data.kind === 'creditNote' ? 'The reason for the credit' : 'Shown to your customer'
          }
          multiline
        />
      </RowCard>
    </FormScreen>
  );
}
