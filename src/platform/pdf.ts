import type {ComponentType} from 'react';

export type PaperSize = 'A4' | 'Letter';

/** The margin around each page's content. The HTML repeats it in an `@page` rule for Android. */
export const PAGE_MARGIN_POINTS = 42;

export interface PdfViewerProps {
  /** A path that `renderPdf` wrote. */
  path: string;
  onError: (error: Error) => void;
}

export interface Pdf {
  /** Prints self-contained `html` to a PDF file at `path`, replacing any file there. */
  renderPdf(html: string, paperSize: PaperSize, path: string): Promise<void>;
  /** Shows a PDF file and fills its parent. */
  Viewer: ComponentType<PdfViewerProps>;
}

const LETTER_COUNTRIES = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'CR', 'GT', 'PA', 'PR', 'VE'];

export function getPaperSize(country: string): PaperSize {
  return LETTER_COUNTRIES.includes(country) ? 'Letter' : 'A4';
}
