// A browser cannot print to a file, so a "PDF" here holds the HTML that the phone would print.
import {ReactNode, useEffect, useState} from 'react';
import type {FileStore} from '../../../src/platform/files';
import {PAGE_MARGIN_POINTS, Pdf, PdfViewerProps} from '../../../src/platform/pdf';

const PAGE_WIDTH_PIXELS = 794;
const FRAME_STYLE = {flex: 1, border: 'none', background: 'white'};

function createPageStyle(): string {
  const zoom = window.innerWidth / PAGE_WIDTH_PIXELS;
  return `<style>html {zoom: ${zoom}; padding: ${PAGE_MARGIN_POINTS}pt}</style>`;
}

export function createBrowserPdf(files: FileStore): Pdf {
  function HtmlViewer({path, onError}: PdfViewerProps): ReactNode {
    const [html, setHtml] = useState('');
    useEffect(() => {
      files.readBytes(path).then(bytes => setHtml(new TextDecoder().decode(bytes)), onError);
    }, [path, onError]);
    return <iframe title="Document" srcDoc={html + createPageStyle()} style={FRAME_STYLE} />;
  }

  return {renderPdf: (html, _paperSize, path) => files.write(path, html), Viewer: HtmlViewer};
}
