import {sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {customers, invoices, payments, writeOffs} from '../../database/schema';
import type {IsoDate} from '../../utils/dates';

export interface OpenInvoice {
  invoiceId: number;
  number: string;
  customerId: number;
  customerName: string;
  issueDate: IsoDate;
  dueDate: IsoDate;
  total: number;
  outstanding: number;
}

/**
 * Lists the invoices that had something to pay at the end of `asOf`, earliest due date first.
 * `includeRefundsDue` adds those with a negative outstanding amount.
 */
export function listOpenInvoices(
  session: Session,
  asOf: IsoDate,
  {includeRefundsDue = false}: {includeRefundsDue?: boolean} = {},
): Promise<OpenInvoice[]> {
  const outstanding = sql<number>`(${invoices.total}
    - (select coalesce(sum(${payments.amount}), 0) from ${payments}
        where ${payments.invoiceId} = ${invoices.id} and ${payments.date} <= ${asOf})
    - (select coalesce(sum(${writeOffs.amount}), 0) from ${writeOffs}
        where ${writeOffs.invoiceId} = ${invoices.id} and ${writeOffs.date} <= ${asOf})
    - (select coalesce(sum(credit.total), 0) from ${invoices} as credit indexed by invoices_origin
        where credit.origin_id = ${invoices.id} and credit.kind = 'creditNote'
        and credit.status <> 'draft' and credit.issue_date <= ${asOf}
        and (credit.void_date is null or credit.void_date > ${asOf})))`;
  return selectRows(
    session,
    {
      invoiceId: invoices.id,
      number: sql<string>`${invoices.number}`,
      customerId: customers.id,
      customerName: customers.name,
      issueDate: invoices.issueDate,
      dueDate: invoices.dueDate,
      total: invoices.total,
      outstanding,
    },
    sql`${invoices} join ${customers} on ${customers.id} = ${invoices.customerId}
      where ${invoices.kind} = 'invoice' and ${invoices.status} <> 'draft'
        and ${invoices.issueDate} <= ${asOf}
        and (${invoices.voidDate} is null or ${invoices.voidDate} > ${asOf})
        and ${outstanding} ${sql.raw(includeRefundsDue ? '<>' : '>')} 0
      order by ${invoices.dueDate}, ${invoices.id}`,
  );
}
