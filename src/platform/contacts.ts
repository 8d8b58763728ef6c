export interface Contact {
  id: string;
  name: string;
  company: string;
  email: string;
  /** The first postal address, one part a line. */
  address: string;
}

export interface Contacts {
  /** Asks for permission when needed. Resolves null when the user has denied it. */
  listContacts(): Promise<Contact[] | null>;
}
