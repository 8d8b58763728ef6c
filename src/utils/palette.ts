/** The colours of categories, avatars and charts. A category stores one of these values. */
export const PALETTE = {
  blue: '#36a2eb',
  pink: '#f0567c',
  teal: '#22a6a6',
  purple: '#9966ff',
  orange: '#f08a24',
  green: '#5da33a',
  grey: '#8a94a0',
} as const;
