import {printToFileAsync} from 'expo-print';
import {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import PdfView from 'react-native-pdf';
import {PAGE_MARGIN_POINTS, Pdf, PdfViewerProps} from '../pdf';
import {moveFromUri, nativeFileStore} from './fileStore';

/** In points. Android accepts only integers. */
const PAGE_SIZES = {A4: {width: 595, height: 842}, Letter: {width: 612, height: 792}};
const MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

function PdfViewer({path, onError}: PdfViewerProps): ReactNode {
  return (
    <PdfView
      source={{uri: nativeFileStore.getUri(path)}}
      trustAllCerts={false}
      onError={error => onError(new Error(`The PDF at ${path} did not open`, {cause: error}))}
      style={styles.viewer}
    />
  );
}

export const nativePdf: Pdf = {
  async renderPdf(html, paperSize, path) {
    const {uri} = await printToFileAsync({html, ...PAGE_SIZES[paperSize], margins: MARGINS});
    await moveFromUri(uri, path);
  },
  Viewer: PdfViewer,
};

const styles = StyleSheet.create({
  viewer: {flex: 1, backgroundColor: 'transparent'},
});
