import {StackActions, useNavigation} from '@react-navigation/native';
import {useConfirmation} from '../../../components/ConfirmDialog';
import {Icon, IconName} from '../../../components/Icon';
import {useChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import {showToast} from '../../../components/toast';
import {useDatabase} from '../../../context/BooksContext';
import type {Action} from '../../../context/useAction';
import {getCreditableTotal} from '../../../services/invoices/creditLimits';
import {startCreditNote} from '../../../services/invoices/creditNotes';
import {duplicateDocument} from '../../../services/invoices/drafts';
import type {InvoiceHistory} from '../../../services/invoices/invoiceHistory';
import {getOutstanding} from '../../../services/invoices/outstanding';
import {setQuoteOutcome} from '../../../services/invoices/quotes';
import {hasSettlements, voidDocument} from '../../../services/invoices/voidDocument';
import {useInvoiceAction} from '../useInvoiceAction';

interface MenuItem {
  label: string;
  icon: IconName;
  isOffered: boolean;
  isDestructive?: boolean;
  perform: () => Promise<void> | void;
}

/** Returns the action that opens an issued document's overflow menu and performs the choice. */
export function useDocumentMenu(history: InvoiceHistory): Action<void> {
  const database = useDatabase();
  const navigation = useNavigation();
  const chooseOption = useChoiceSheet();
  const requestConfirmation = useConfirmation();
  const salesDocument = history.invoice;
  const {id, kind, number, status, quoteOutcome} = salesDocument;
  const isValidInvoice = kind === 'invoice' && status !== 'void';

  function openEditor(params: ReactNavigation.RootParamList['InvoiceEditor']): void {
    navigation.dispatch(StackActions.push('InvoiceEditor', params));
  }

  async function confirmVoid(): Promise<void> {
    if (hasSettlements(history)) {
      await requestConfirmation({
        title: `${number} can’t be voided`,
        message:
          'It has payments, credit notes or write-offs. Remove them first, or create a credit note for the rest.',
        confirmTitle: 'OK',
        cancelTitle: null,
      });
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: `Void ${number}?`,
      message: 'It is cancelled in your books and keeps its number. This can’t be undone.',
      confirmTitle: 'Void',
      isDestructive: true,
    });
    if (isConfirmed) {
      await voidDocument(database, id);
      showToast(`${number} is void`);
    }
  }

  const items: MenuItem[] = [
    {
      label: 'Mark as accepted',
      icon: 'check',
      isOffered: kind === 'quote' && quoteOutcome !== 'accepted',
      perform: () => setQuoteOutcome(database, id, 'accepted'),
    },
    {
      label: 'Mark as declined',
      icon: 'close',
      isOffered: kind === 'quote' && quoteOutcome !== 'declined',
      perform: () => setQuoteOutcome(database, id, 'declined'),
    },
    {
      label: 'Mark as awaiting an answer',
      icon: 'clock-outline',
      isOffered: quoteOutcome !== null,
      perform: () => setQuoteOutcome(database, id, null),
    },
    {
      label: 'Duplicate',
      icon: 'content-copy',
      isOffered: kind !== 'creditNote',
      perform: async () => openEditor({invoiceId: (await duplicateDocument(database, id)).id}),
    },
    {
      label: 'Repeat this invoice',
      icon: 'repeat',
      isOffered: isValidInvoice,
      perform: () => openEditor({kind: 'repeating', copyOfId: id}),
    },
    {
      label: 'Create credit note',
      icon: 'file-undo-outline',
      isOffered: isValidInvoice && getCreditableTotal(salesDocument) > 0,
      perform: async () => openEditor({invoiceId: (await startCreditNote(database, id)).id}),
    },
    {
      label: 'Write off',
      icon: 'cash-remove',
      isOffered: isValidInvoice && getOutstanding(salesDocument) > 0,
      perform: () => navigation.navigate('InvoiceWriteOff', {invoiceId: id}),
    },
    {
      label: 'Void',
      icon: 'cancel',
      isOffered: kind !== 'quote' && status !== 'void',
      isDestructive: true,
      perform: confirmVoid,
    },
  ];

  return useInvoiceAction(async () => {
    const options = items
      .filter(item => item.isOffered)
      .map(item => ({
        value: item,
        label: item.label,
        isDestructive: item.isDestructive,
        leading: <Icon name={item.icon} color={item.isDestructive ? 'error' : 'secondary'} />,
      }));
    const item = await chooseOption({title: number ?? '', options});
    await item?.perform();
  });
}
