import {useNavigation} from '@react-navigation/native';
import type {Figure} from '../../services/reports/report';

/** Returns a function that opens the records that add up to a figure. */
export function useOpenFigure(): (title: string, figure: Figure) => void {
  const navigation = useNavigation();
  return (title, {source}) => {
    if (source?.kind === 'postings') {
      navigation.navigate('LedgerEntries', {title, filter: source.filter, sign: source.sign});
    } else if (source?.kind === 'openInvoices') {
      navigation.navigate('OpenInvoices', {
        title,
        asOf: source.asOf,
        invoiceIds: source.invoiceIds,
      });
    } else if (source?.kind === 'invoice') {
      navigation.navigate('InvoiceDetail', {invoiceId: source.invoiceId});
    }
  };
}
