import fc from 'fast-check';
import {foldText, formatCount, getInitials, sanitiseFileName} from './text';

fc.configureGlobal({seed: 1, numRuns: 300});

const texts = fc.string({unit: 'grapheme', maxLength: 100, size: 'max'});

test.each([
  ['Café MÜLLER', 'cafe muller'],
  ['Straße', 'strasse'],
  ['İSTANBUL', 'istanbul'],
  ['Ａｃｍｅ™', 'acmetm'],
  ['ガソリン', 'ガソリン'],
])('folds %s to %s', (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});

test('folding twice equals folding once', () => {
  fc.assert(
    fc.property(texts, text => {
      expect(foldText(foldText(text))).toBe(foldText(text));
    }),
  );
});

test('composed and decomposed text fold alike', () => {
  fc.assert(
    fc.property(texts, text => {
      expect(foldText(text.normalize('NFD'))).toBe(foldText(text.normalize('NFC')));
    }),
  );
});

test.each([
  [0, '0 entries'],
  [1, '1 entry'],
  [1200, '1,200 entries'],
])('the count %i reads "%s"', (count, expectedText) => {
  expect(formatCount(count, 'entry', 'entries')).toBe(expectedText);
});

test.each([
  ['Harbour Electrical Ltd', 'HE'],
  ['élan & co', 'ÉC'],
  ['***', ''],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test.each([
  ['INV/2027/001', 'INV-2027-001'],
  ['../books', 'books'],
  ['Café Müller.', 'Café Müller'],
  ['CON', 'CON_'],
  ['???', 'file'],
])('the file name for "%s" is "%s"', (name, expectedName) => {
  expect(sanitiseFileName(name)).toBe(expectedName);
});

test('a file name is always one visible path segment', () => {
  fc.assert(
    fc.property(fc.oneof(texts, fc.string()), name => {
      expect(sanitiseFileName(name)).toMatch(/^(?!\.)[^/\\:*?"<>|]{1,61}$/u);
    }),
  );
});
