/** tesseract.js loads the one build of its core that the browser supports. */
const CORE_FILE_NAMES = ['lstm', 'simd-lstm', 'relaxedsimd-lstm'].map(
  build => `tesseract-core-${build}.wasm.js`,
);

/** The files that the preview serves for these stand-ins: path below dev/public, then source path. */
export const RECEIPT_PUBLIC_FILES: Record<string, string> = {
  'tesseract/worker.min.js': 'node_modules/tesseract.js/dist/worker.min.js',
  'tesseract/eng.traineddata.gz':
    'node_modules/@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  ...Object.fromEntries(
    CORE_FILE_NAMES.map(name => [`tesseract/${name}`, `node_modules/tesseract.js-core/${name}`]),
  ),
};
