import {useNavigation} from '@react-navigation/native';
import {ReactNode} from 'react';
import {Notice} from '../../../components/Notice';
import {useFormatter, useReferenceData} from '../../../context/BusinessContext';
import type {TransactionRecord} from '../../../types';

interface RestrictionNoticeProps {
  record: TransactionRecord;
  invoiceNumber: string | null;
  isLocked: boolean;
}

/** Says why a transaction cannot be changed freely, and leads to where that can be lifted. */
export function RestrictionNotice({
  record,
  invoiceNumber,
  isLocked,
}: RestrictionNoticeProps): ReactNode {
  const navigation = useNavigation();
  const {lockDate} = useReferenceData().business;
  const {formatDate} = useFormatter();
  const {invoiceId, direction} = record;
  return (
    <>
      {isLocked && lockDate !== null && (
        <Notice
          icon="lock-outline"
          tone="warning"
          text={`Your books are locked up to ${formatDate(lockDate)}, so this can’t be changed.`}
          action={{title: 'Unlock', onPress: () => navigation.navigate('LockDate')}}
        />
      )}
      {invoiceId !== null && record.linkedAmount > 0 && (
        <Notice
          icon="file-document-outline"
          text={`This ${direction === 'in' ? 'pays' : 'refunds'} ${invoiceNumber}. To change its amount or date, or to delete it, remove the payment from the invoice.`}
          action={{title: 'Open', onPress: () => navigation.navigate('InvoiceDetail', {invoiceId})}}
        />
      )}
    </>
  );
}
