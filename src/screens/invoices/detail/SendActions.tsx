import {useNavigation} from '@react-navigation/native';
import {ReactNode, useRef} from 'react';
import {useConfirmation} from '../../../components/ConfirmDialog';
import {Icon} from '../../../components/Icon';
import {useChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import {useDatabase} from '../../../context/BooksContext';
import {useFormatter} from '../../../context/BusinessContext';
import {usePlatform} from '../../../context/PlatformContext';
import {hasXml} from '../../../services/invoices/documentFiles';
import {ReminderTooSoonError} from '../../../services/invoices/errors';
import {getOutstanding} from '../../../services/invoices/outstanding';
import {
  REMINDER_INTERVAL_DAYS,
  mailDocument,
  preparePdf,
  sendReminder,
  setLastReminder,
} from '../../../services/invoices/shareDocument';
import type {SalesDocument} from '../../../types/invoices';
import {useInvoiceAction} from '../useInvoiceAction';
import {useMailContext} from '../useMailContext';
import {ActionBar} from './ActionBar';
import {ReminderNotice} from './ReminderNotice';
import {useXmlExport} from './useXmlExport';

const SHARE_OPTIONS = [
  {value: 'mail', label: 'Email to customer', leading: <Icon name="email-outline" />},
  {
    value: 'share',
    label: 'Share PDF with another app',
    leading: <Icon name="share-variant-outline" />,
  },
];

/** Preview, share, remind and export. */
export function SendActions({salesDocument}: {salesDocument: SalesDocument}): ReactNode {
  const {id, kind, number} = salesDocument;
  const database = useDatabase();
  const navigation = useNavigation();
  const context = useMailContext();
  const {sharing} = usePlatform();
  const {formatDate} = useFormatter();
  const chooseOption = useChoiceSheet();
  const requestConfirmation = useConfirmation();
  const previousReminderAt = useRef<string | null>(null);
  const isOpen = kind === 'invoice' && getOutstanding(salesDocument) > 0;

  async function sharePdf(): Promise<'shared' | 'dismissed'> {
    return sharing.shareFile(await preparePdf(database, context, id));
  }

  /** Resolves whether the PDF was shared in place of the mail. */
  async function offerShareSheet(): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: 'No mail account on this phone',
      message: 'Add one in your phone’s settings, or send the PDF with another app.',
      confirmTitle: 'Share PDF',
    });
    return isConfirmed && (await sharePdf()) === 'shared';
  }

  const share = useInvoiceAction(async () => {
    const choice = await chooseOption({title: `Send ${number}`, options: SHARE_OPTIONS});
    if (choice === 'share') {
      await sharePdf();
    } else if (choice === 'mail' && (await mailDocument(database, context, id)) !== 'opened') {
      await offerShareSheet();
    }
  });

  const remind = useInvoiceAction(
    async () => {
      const {lastReminderAt} = salesDocument;
      const result = await sendReminder(database, context, id);
      previousReminderAt.current = lastReminderAt;
      if (result === 'noMailAccount' && (await offerShareSheet())) {
        await setLastReminder(database, id);
      }
    },
    {
      describeError: error =>
        error instanceof ReminderTooSoonError
          ? `Reminders are ${REMINDER_INTERVAL_DAYS} days apart. You can send the next on ${formatDate(error.nextAllowedDate, 'long')}.`
          : null,
    },
  );
  const retractReminder = useInvoiceAction(() =>
    setLastReminder(database, id, previousReminderAt.current),
  );
  const exportXml = useXmlExport(salesDocument);

  return (
    <>
      <ActionBar
        items={[
          {
            icon: 'file-pdf-box',
            label: 'Preview PDF',
            onPress: () => navigation.navigate('InvoicePreview', {invoiceId: id}),
          },
          {
            icon: 'share-variant-outline',
            label: 'Share',
            isBusy: share.isPending,
            onPress: share.run,
          },
          isOpen && {
            icon: 'bell-outline',
            label: 'Remind',
            isBusy: remind.isPending,
            onPress: remind.run,
          },
          hasXml(salesDocument) && {
            icon: 'xml',
            label: 'Export XML',
            isBusy: exportXml.isPending,
            onPress: exportXml.run,
          },
        ]}
      />
      {isOpen && <ReminderNotice invoice={salesDocument} onRetract={retractReminder.run} />}
    </>
  );
}
