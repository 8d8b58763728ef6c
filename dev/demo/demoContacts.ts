import type {Contact} from '../../src/platform/contacts';

export const DEMO_CONTACTS: Contact[] = [
  {
    id: '1',
    name: 'Amira Haddad',
    company: 'Quayside Books',
    email: 'amira@quaysidebooks.example',
    address: '2 Pier Road\nWhitby\nYO21 3PU',
  },
  {id: '2', name: 'Tom Okafor', company: '', email: 'tom@okafor.example', address: ''},
  {
    id: '3',
    name: 'Zoë Lindqvist',
    company: 'Moor View B&B',
    email: '',
    address: 'Moor View\nGoathland\nYO22 5AN',
  },
];
