import {StackActions, useNavigation} from '@react-navigation/native';
import {useConfirmation} from '../../../components/ConfirmDialog';
import {useUnsavedChangesGuard} from '../../../components/forms/useUnsavedChangesGuard';
import {showToast} from '../../../components/toast';
import {useDatabase} from '../../../context/BooksContext';
import {useFormatter} from '../../../context/BusinessContext';
import type {Action} from '../../../context/useAction';
import type {EditorData} from '../../../services/invoices/documentDetail';
import {deleteDraft, loadDraft, saveDraft} from '../../../services/invoices/drafts';
import {DOCUMENT_NAMES} from '../../../services/invoices/documentNames';
import {assertDraftComplete, issueDocument} from '../../../services/invoices/issueDocument';
import {pauseRepeating, startRepeating} from '../../../services/invoices/repeatingInvoices';
import {formatCount} from '../../../utils/text';
import {useInvoiceAction} from '../useInvoiceAction';
import type {Autosave} from './useAutosave';

type EditorActions = Record<'issue' | 'start' | 'pause' | 'preview' | 'remove', Action<void>>;

export function useEditorActions(data: EditorData, autosave: Autosave): EditorActions {
  const database = useDatabase();
  const navigation = useNavigation();
  const {formatMoney} = useFormatter();
  const requestConfirmation = useConfirmation();
  const leave = useUnsavedChangesGuard(autosave.failure !== null);

  function close(message: string, undo?: () => void): void {
    autosave.stop();
    leave();
    showToast(message, undo && {title: 'Undo', onPress: undo});
  }

  const issue = useInvoiceAction(async () => {
    const id = await autosave.saveNow();
    const draft = await database.read(session => loadDraft(session, id));
    assertDraftComplete(draft);
    const isConfirmed = await requestConfirmation({
      title: `Issue ${data.nextNumber} for ${formatMoney(draft.total)}?`,
      message: 'Once it is issued, it can’t be edited or deleted.',
      confirmTitle: 'Issue',
      cancelTitle: 'Keep editing',
    });
    if (isConfirmed) {
      const {number} = await issueDocument(database, id);
      autosave.stop();
      leave(() => navigation.dispatch(StackActions.replace('InvoiceDetail', {invoiceId: id})));
      showToast(`${number} issued. Tap Share to send it.`);
    }
  });

  const start = useInvoiceAction(async () => {
    const draftCount = await startRepeating(database, await autosave.saveNow());
    const draftsText = `Saved, and ${formatCount(draftCount, 'invoice')} added to your drafts`;
    close(draftCount > 0 ? draftsText : 'Repeating invoice saved');
  });

  const pause = useInvoiceAction(async () => {
    await pauseRepeating(database, await autosave.saveNow());
    close('Paused. No more drafts until you start it again.');
  });

  const preview = useInvoiceAction(async () => {
    navigation.navigate('InvoicePreview', {invoiceId: await autosave.saveNow()});
  });

  const restore = useInvoiceAction((draft: Parameters<typeof saveDraft>[1]) =>
    saveDraft(database, draft),
  );

  const remove = useInvoiceAction(async () => {
    const isTemplate = data.kind === 'repeating';
    const isConfirmed =
      !isTemplate ||
      (await requestConfirmation({
        title: 'Delete this repeating invoice?',
        message: 'The invoices it has already created stay.',
        confirmTitle: 'Delete',
        isDestructive: true,
      }));
    if (isConfirmed) {
      const draft = await deleteDraft(database, await autosave.saveNow());
      const name = isTemplate ? DOCUMENT_NAMES.repeating : 'Draft';
      close(`${name} deleted`, isTemplate ? undefined : () => restore.run(draft));
    }
  });

  return {issue, start, pause, preview, remove};
}
