/** Shown wherever the app states a tax figure, on screen and in exports. */
export const TAX_DISCLAIMER =
  'Ledgerwren does not file tax returns or give tax, legal or accounting advice. Check all tax figures before you rely on them.';
