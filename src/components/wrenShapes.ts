export const WREN_VIEW_SIZE = 108;

/** The wren as SVG paths, back to front. The logo and the launcher icons are drawn from them. */
export const WREN_SHAPES = [
  // Tail, body, head and beak.
  {path: 'M31 60 L19 29 L31 23 L47 50 Z', fill: '#ffffff'},
  {path: 'M29 50 H79 V54 A25 25 0 0 1 29 54 Z', fill: '#ffffff'},
  {path: 'M52 48 A14 14 0 1 1 80 48 A14 14 0 1 1 52 48 Z', fill: '#ffffff'},
  {path: 'M78 42 L93 46 L78 51 Z', fill: '#ffffff'},
  // Legs.
  {path: 'M47 76 H50 V88 H47 Z M58 76 H61 V88 H58 Z', fill: '#ffffff'},
  // Wing and eye.
  {path: 'M38 55 H63 A14 14 0 0 1 38 55 Z', fill: '#90caf9'},
  {path: 'M67.5 45 A2.5 2.5 0 1 1 72.5 45 A2.5 2.5 0 1 1 67.5 45 Z', fill: '#1976d2'},
];
