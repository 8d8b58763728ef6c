import {convertContact} from './convertContact';

const entry = {
  recordID: '7',
  givenName: '',
  familyName: null,
  emailAddresses: [],
  postalAddresses: [],
};

test('names a contact without a personal name after its company', () => {
  expect(convertContact({...entry, company: 'Brook Café'}).name).toBe('Brook Café');
});

test('puts each present part of the address on a line', () => {
  const postalAddresses = [{street: '9 Mill Lane', city: 'York', region: '', postCode: 'YO1 7HH'}];

  expect(convertContact({...entry, postalAddresses}).address).toBe('9 Mill Lane\nYork\nYO1 7HH');
});
