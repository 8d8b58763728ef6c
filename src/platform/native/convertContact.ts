import type AddressBook from 'react-native-contacts';
import type {Contact} from '../contacts';

type AddressBookEntry = Awaited<ReturnType<typeof AddressBook.getAllWithoutPhotos>>[number];

function joinParts(parts: (string | null | undefined)[], separator: string): string {
  return parts.filter(part => part?.trim()).join(separator);
}

export function convertContact(entry: AddressBookEntry): Contact {
  const [postal] = entry.postalAddresses;
  const company = entry.company ?? '';
  return {
    id: entry.recordID,
    name: joinParts([entry.givenName, entry.familyName], ' ') || company,
    company,
    email: entry.emailAddresses[0]?.email ?? '',
    address: joinParts([postal?.street, postal?.city, postal?.region, postal?.postCode], '\n'),
  };
}
