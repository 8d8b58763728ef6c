import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {AppButton} from '../../../components/AppButton';
import {RowCard} from '../../../components/Card';
import {ValueRow} from '../../../components/forms/FieldRow';
import {TextField} from '../../../components/forms/fields';
import {FormScreen} from '../../../components/forms/FormScreen';
import {useUnsavedChangesGuard} from '../../../components/forms/useUnsavedChangesGuard';
import {Notice} from '../../../components/Notice';
import {QueryScreen} from '../../../components/QueryScreen';
import {showErrorToast, showToast} from '../../../components/toast';
import {useDatabase} from '../../../context/BooksContext';
import {useAction} from '../../../context/useAction';
import {useBooksQuery} from '../../../context/useBooksQuery';
import type {ScreenProps} from '../../../navigation/types';
import {NumberUsedError} from '../../../services/invoices/errors';
import {DOCUMENT_NAMES} from '../../../services/invoices/documentNames';
import {
  Sequence,
  formatDocumentNumber,
  loadSequences,
  sequenceSchema,
  updateSequence,
} from '../../../services/invoices/numbering';
import type {NumberedKind} from '../../../types/invoices';

interface NumberingFormProps {
  title: string;
  kind: NumberedKind;
  sequence: Sequence;
}

function NumberingForm({title, kind, sequence}: NumberingFormProps): ReactNode {
  const database = useDatabase();
  const form = useForm({
    defaultValues: {prefix: sequence.prefix, nextNo: String(sequence.nextNo)},
    resolver: zodResolver(sequenceSchema),
  });
  const {control} = form;
  const typedSequence = sequenceSchema.safeParse(useWatch({control})).data;
  const leave = useUnsavedChangesGuard(form.formState.isDirty);
  const save = useAction((input: Sequence) => updateSequence(database, kind, input), {
    onSuccess() {
      leave();
      showToast('Numbering saved');
    },
    onError(message, error) {
      if (error instanceof NumberUsedError) {
        form.setError('nextNo', {
          message: `That would repeat a number you have issued. Enter ${error.lowestUnusedNo} or more.`,
        });
      } else {
        showErrorToast(message);
      }
    },
  });

  return (
    <FormScreen
      title={title}
      footer={
        <AppButton title="Save" isBusy={save.isPending} onPress={form.handleSubmit(save.run)} />
      }>
      <RowCard>
        <TextField
          control={control}
          name="prefix"
          label="Prefix"
          placeholder="None"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField control={control} name="nextNo" label="Next number" keyboardType="number-pad" />
        <ValueRow
          label="Looks like"
          value={typedSequence && formatDocumentNumber(typedSequence)}
          placeholder="–"
        />
      </RowCard>
      <Notice text="A number is given when you issue, and is never used twice." />
    </FormScreen>
  );
}

export function NumberingScreen({route}: ScreenProps<'InvoiceNumbering'>): ReactNode {
  const {kind} = route.params;
  const title = `${DOCUMENT_NAMES[kind]} numbers`;
  const query = useBooksQuery(['sequences'], loadSequences);
  return (
    <QueryScreen title={title} query={query}>
      {sequences => <NumberingForm title={title} kind={kind} sequence={sequences[kind]} />}
    </QueryScreen>
  );
}
