import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Notice} from '../../../components/Notice';
import {useReferenceData} from '../../../context/BusinessContext';
import {issuesTaxInvoices} from '../../../services/invoices/taxInvoice';

const DETAIL_NAMES = {
  address: 'address',
  taxId: 'tax number',
  paymentDetails: 'payment details',
};

/** Returns "a", "a or b" or "a, b or c". */
function joinAlternatives(names: string[]): string {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(text => text).join(' or ');
}

/** Points out the business details that an invoice would lack, while they can still be added. */
export function MissingDetailsNotice(): ReactNode {
  const navigation = useNavigation();
  const {business} = useReferenceData();
  const missingFields = (['address', 'taxId', 'paymentDetails'] as const).filter(
    field => business[field] === '' && (field !== 'taxId' || issuesTaxInvoices(business)),
  );
  const [focusField] = missingFields;
  const names = missingFields.map(field => DETAIL_NAMES[field]);
  return (
    focusField && (
      <Notice
        text={`Your invoices don’t show your ${joinAlternatives(names)} yet.`}
        action={{title: 'Add', onPress: () => navigation.navigate('BusinessDetails', {focusField})}}
      />
    )
  );
}
