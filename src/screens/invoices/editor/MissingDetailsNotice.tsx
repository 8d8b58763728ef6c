import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Notice} from '../../../components/Notice';
import {useReferenceData} from '../../../context/BusinessContext';

const DETAIL_NAMES = {
  address: 'your address',
  taxId: 'your tax number',
  paymentDetails: 'how to pay you',
};

/** Points out the business details that an invoice would lack, while they can still be added. */
export function MissingDetailsNotice(): ReactNode {
  const navigation = useNavigation();
  const {business} = useReferenceData();
  const missingFields = (['address', 'taxId', 'paymentDetails'] as const).filter(
    field => business[field] === '' && (field !== 'taxId' || business.isTaxRegistered),
  );
  const [focusField] = missingFields;
  return (
    focusField && (
      <Notice
        text={`Your invoices don’t show ${missingFields.map(field => DETAIL_NAMES[field]).join(' or ')} yet.`}
        action={{title: 'Add', onPress: () => navigation.navigate('BusinessDetails', {focusField})}}
      />
    )
  );
}
