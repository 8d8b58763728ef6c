import type {ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {useFormatter} from '../../context/BusinessContext';
import type {ReconciliationStatus} from '../../services/reconciliation/reconciliations';

/** Says up to which day an account agrees with its statements. */
export function ReconciliationCaption({latest}: {latest?: ReconciliationStatus}): ReactNode {
  const {formatDate} = useFormatter();
  if (!latest) {
    return <AppText variant="caption">Not reconciled yet</AppText>;
  }
  const isAgreed = latest.difference === 0;
  return (
    <AppText variant="caption" color={isAgreed ? 'success' : 'warning'}>
      {isAgreed ? 'Agreed to' : 'No longer agrees at'} {formatDate(latest.date)}
    </AppText>
  );
}
