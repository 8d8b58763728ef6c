import {useNavigation} from '@react-navigation/native';
import {useConfirmation} from '../../../components/ConfirmDialog';
import {useDatabase} from '../../../context/BooksContext';
import {usePlatform} from '../../../context/PlatformContext';
import {Action, useAction} from '../../../context/useAction';
import {UblDetailsError} from '../../../services/invoices/documentFiles';
import {prepareXml} from '../../../services/invoices/shareDocument';
import type {UblProblem} from '../../../services/invoices/ublTax';
import type {Invoice} from '../../../types';

type Remedy =
  | {detail: string; businessField: 'address' | 'taxId' | 'registrationNumber'}
  | {detail: string; customerField: 'address' | 'taxId'}
  | {limit: string};

const REMEDIES: Record<UblProblem, Remedy> = {
  sellerAddress: {detail: 'your business address', businessField: 'address'},
  sellerTaxId: {detail: 'your VAT number or tax ID', businessField: 'taxId'},
  sellerRegistrationNumber: {
    detail: 'your company or registration number',
    businessField: 'registrationNumber',
  },
  buyerAddress: {detail: 'your customer’s address', customerField: 'address'},
  buyerTaxId: {detail: 'your customer’s VAT number for a reverse charge', customerField: 'taxId'},
  currencyDigits: {limit: 'allows only two decimals, and your currency has three'},
  taxRounding: {limit: 'allows less rounding of tax than these items add up to'},
};

/** Shares a document's e-invoice, or names the detail that it lacks and offers to open that field. */
export function useXmlExport({id, customerId}: Invoice): Action<void> {
  const database = useDatabase();
  const navigation = useNavigation();
  const {files, sharing} = usePlatform();
  const requestConfirmation = useConfirmation();

  async function offerRemedy(remedy: Remedy): Promise<void> {
    if ('limit' in remedy) {
      await requestConfirmation({
        title: 'This can’t be an e-invoice',
        message: `The e-invoice standard ${remedy.limit}. You can send the PDF instead.`,
        confirmTitle: 'OK',
        cancelTitle: null,
      });
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: 'A detail is missing',
      message: `An e-invoice needs ${remedy.detail}.`,
      confirmTitle: 'Add it now',
    });
    if (isConfirmed && 'businessField' in remedy) {
      navigation.navigate('BusinessDetails', {focusField: remedy.businessField});
    } else if (isConfirmed && 'customerField' in remedy && customerId !== null) {
      navigation.navigate('CustomerEditor', {customerId, focusField: remedy.customerField});
    }
  }

  return useAction(async () => {
    try {
      await sharing.shareFile(await prepareXml(database, files, id));
    } catch (error) {
      const [problem] = error instanceof UblDetailsError ? error.problems : [];
      if (problem === undefined) {
        throw error;
      }
      await offerRemedy(REMEDIES[problem]);
    }
  });
}
