import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {AppButton} from '../../../components/AppButton';
import {RowCard} from '../../../components/Card';
import {ValueRow} from '../../../components/forms/FieldRow';
import {ScrollScreen} from '../../../components/Screen';
import {useDatabase} from '../../../context/BooksContext';
import type {DocumentDetail} from '../../../services/invoices/documentDetail';
import {getOutstanding} from '../../../services/invoices/outstanding';
import {convertQuoteToInvoice} from '../../../services/invoices/quotes';
import {LineRow} from '../LineRow';
import {TotalsTable} from '../TotalsTable';
import {useInvoiceAction} from '../useInvoiceAction';
import {HistoryCard} from './HistoryCard';
import {SendActions} from './SendActions';
import {SummaryCard} from './SummaryCard';
import {useDocumentMenu} from './useDocumentMenu';

export function IssuedDocument({detail}: {detail: DocumentDetail}): ReactNode {
  const database = useDatabase();
  const navigation = useNavigation();
  const {history, origin, derivedDocuments} = detail;
  const salesDocument = history.invoice;
  const {id, kind, status, lines, reference, notes} = salesDocument;
  const menu = useDocumentMenu(history);
  const convertQuote = useInvoiceAction(() => convertQuoteToInvoice(database, id), {
    onSuccess: invoice =>
      navigation.dispatch(StackActions.push('InvoiceEditor', {invoiceId: invoice.id})),
  });

  function renderPrimaryButton(): ReactNode {
    if (kind === 'quote') {
      const isInvoiced = derivedDocuments.some(invoice => invoice.status !== 'void');
      return (
        !isInvoiced &&
        salesDocument.quoteOutcome !== 'declined' && (
          <AppButton
            title="Turn into invoice"
            isBusy={convertQuote.isPending}
            onPress={convertQuote.run}
          />
        )
      );
    }
    const invoice = kind === 'creditNote' && origin ? origin : salesDocument;
    const outstanding = getOutstanding(invoice);
    return (
      (outstanding < 0 || (outstanding > 0 && kind === 'invoice')) && (
        <AppButton
          title={outstanding < 0 ? 'Record refund' : 'Record payment'}
          onPress={() => navigation.navigate('InvoicePayment', {invoiceId: invoice.id})}
        />
      )
    );
  }

  const hasMenu = kind !== 'creditNote' || status !== 'void';
  return (
    <ScrollScreen
      title={salesDocument.number ?? ''}
      actions={hasMenu ? [{icon: 'dots-vertical', label: 'More actions', onPress: menu.run}] : []}
      footer={renderPrimaryButton()}>
      <SummaryCard salesDocument={salesDocument} />
      <SendActions salesDocument={salesDocument} />
      <RowCard>
        {lines.map((line, index) => (
          <LineRow key={index} line={line} />
        ))}
        <TotalsTable lines={lines} />
      </RowCard>
      <HistoryCard detail={detail} />
      {reference + notes !== '' && (
        <RowCard>
          {reference !== '' && <ValueRow label="Reference" value={reference} />}
          {notes !== '' && <ValueRow label="Notes" value={notes} />}
        </RowCard>
      )}
    </ScrollScreen>
  );
}
