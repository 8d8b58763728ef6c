import {eq, getTableColumns, sql} from 'drizzle-orm';
import {z} from 'zod';
import {selectRows} from '../../database/bulk';
import type {Database, Session} from '../../database/database';
import {customers, invoices} from '../../database/schema';
import type {Customer} from '../../types';
import {requireValue} from '../../utils/collections';
import {foldText} from '../../utils/text';
import {CustomerInUseError} from './errors';
import {OUTSTANDING} from './outstanding';

export const customerSchema = z.object({
  name: z.string().trim().min(1, 'Enter the customer’s name.').max(200, 'That name is too long.'),
  email: z
    .string()
    .trim()
    .refine(
      email => email === '' || z.regexes.unicodeEmail.test(email),
      'Enter an address like name@example.com.',
    ),
  address: z.string().trim().max(500, 'That address is too long.'),
  country: z.string().regex(/^[A-Z]{2}$/, 'Choose a country.'),
  taxId: z.string().trim().max(40, 'That tax ID is too long.'),
});

export type CustomerInput = z.infer<typeof customerSchema>;

export interface CustomerSummary extends Customer {
  /** Documents of every kind and status. */
  documentCount: number;
  invoiceCount: number;
  /** What the customer owes; negative when they are owed a refund. */
  balance: number;
}

// The unary plus keeps SQLite on the index of customer_id.
const ISSUED_INVOICES = sql`${invoices} where ${invoices.customerId} = ${customers.id}
  and +${invoices.kind} = 'invoice' and +${invoices.status} not in ('draft', 'void')`;

const SUMMARY_FIELDS = {
  ...getTableColumns(customers),
  documentCount: sql<number>`(select count(*) from ${invoices} where ${invoices.customerId} = ${customers.id})`,
  invoiceCount: sql<number>`(select count(*) from ${ISSUED_INVOICES})`,
  balance: sql<number>`(select coalesce(sum(${OUTSTANDING}), 0) from ${ISSUED_INVOICES})`,
};

/** Lists customers in alphabetical order. */
export function listCustomers(session: Session, searchText = ''): Promise<CustomerSummary[]> {
  const isMatch = sql`instr(${customers.searchText}, ${foldText(searchText.trim())}) > 0`;
  const source = sql`${customers} where ${isMatch} order by ${customers.searchText}`;
  return selectRows(session, SUMMARY_FIELDS, source);
}

export async function findCustomer(session: Session, id: number): Promise<CustomerSummary | null> {
  const source = sql`${customers} where ${customers.id} = ${id}`;
  const [customer] = await selectRows(session, SUMMARY_FIELDS, source);
  return customer ?? null;
}

export async function loadCustomer(session: Session, id: number): Promise<Customer> {
  const customer = await session.db.select().from(customers).where(eq(customers.id, id)).get();
  return requireValue(customer, `Customer ${id}`);
}

/** Creates a customer, or updates the customer `id`. Returns the id. */
export function saveCustomer(
  database: Database,
  input: Pick<CustomerInput, 'name' | 'country'> & Partial<CustomerInput>,
  id?: number,
): Promise<number> {
  return database.write(async ({db}) => {
    const details = customerSchema.parse({email: '', address: '', taxId: '', ...input});
    const row = {...details, searchText: foldText(`${details.name}\n${details.email}`)};
    const [saved] = await db
      .insert(customers)
      .values({...row, id})
      .onConflictDoUpdate({target: customers.id, set: row})
      .returning({id: customers.id});
    return requireValue(saved, 'The saved customer').id;
  });
}

/** Throws `CustomerInUseError` when the customer has a document of any kind. */
export function deleteCustomer(database: Database, id: number): Promise<void> {
  return database.write(async ({db}) => {
    const isOwn = eq(invoices.customerId, id);
    if (await db.select({id: invoices.id}).from(invoices).where(isOwn).limit(1).get()) {
      throw new CustomerInUseError(id);
    }
    await db.delete(customers).where(eq(customers.id, id));
  });
}
