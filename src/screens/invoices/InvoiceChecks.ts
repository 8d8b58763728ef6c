import {useEffect, useEffectEvent} from 'react';
import {showToast} from '../../components/toast';
import {useDatabase} from '../../context/BooksContext';
import {useAction} from '../../context/useAction';
import {useAppForeground} from '../../context/useAppForeground';
import {formatCount} from '../../utils/text';

/** The checks import all the code that issues documents, which the first frame does not need. */
function loadChecks(): typeof import('../../services/invoices/invoiceChecks') {
  return require('../../services/invoices/invoiceChecks');
}

/** Finds overdue invoices and creates repeating ones, when the app opens or returns. */
export function InvoiceChecks(): null {
  const database = useDatabase();
  const checks = useAction(() => loadChecks().runInvoiceChecks(database), {
    onSuccess(draftCount) {
      if (draftCount > 0) {
        showToast(`${formatCount(draftCount, 'repeating invoice')} added to your drafts`);
      }
    },
  });
  const handleOpen = useEffectEvent(() => checks.run());
  useEffect(() => {
    handleOpen();
  }, []);
  useAppForeground(() => checks.run());
  return null;
}
