import {ReactNode, useEffect, useMemo, useState} from 'react';
import {Image, StyleProp, StyleSheet, View, ViewStyle} from 'react-native';
import {AppText} from '../../components/AppText';
import {Box, Size, getFitScale, scaleBox} from '../../utils/geometry';
import {ZoomView} from './ZoomView';
import {photoColors} from './photoColors';
import {useLayoutSize} from './useLayoutSize';

export interface Highlight {
  /** In pixels of the image. */
  box: Box;
  isUncertain: boolean;
}

interface ReceiptImageProps {
  uri: string;
  highlights?: Highlight[];
  /** A box to zoom in on, whenever this object changes. */
  focus?: {box: Box} | null;
  style: StyleProp<ViewStyle>;
}

const PADDING = 16;
const HIGHLIGHT_PADDING = 2.5;
/** Phones decode an image at the size of its view, so the view is larger and then scaled down. */
const OVERSAMPLING = 3;

function getHighlightStyle({box, isUncertain}: Highlight, scale: number): ViewStyle {
  const [x, y, width, height] = scaleBox(box, scale);
  const color = isUncertain ? photoColors.uncertain : photoColors.certain;
  return {
    left: x - HIGHLIGHT_PADDING,
    top: y - HIGHLIGHT_PADDING,
    width: width + 2 * HIGHLIGHT_PADDING,
    height: height + 2 * HIGHLIGHT_PADDING,
    borderColor: color,
    backgroundColor: `${color}22`,
  };
}

/** A receipt's photo, which can be zoomed, with a frame around the source of each field. */
export function ReceiptImage({uri, highlights = [], focus, style}: ReceiptImageProps): ReactNode {
  const [viewport, handleLayout] = useLayoutSize();
  const [imageSize, setImageSize] = useState<Size | null>(null);
  const [isMissing, setIsMissing] = useState(false);
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setImageSize({width, height}),
      () => setIsMissing(true),
    );
  }, [uri]);

  const scale =
    viewport && imageSize
      ? getFitScale(imageSize, {
          width: viewport.width - 2 * PADDING,
          height: viewport.height - 2 * PADDING,
        })
      : 0;
  const scaledFocus = useMemo(
    () => (focus ? {box: scaleBox(focus.box, scale)} : null),
    [focus, scale],
  );

  return (
    <View style={[styles.backdrop, style]} onLayout={handleLayout}>
      {isMissing && (
        <AppText color="onPrimary" align="center">
          This photo can’t be shown.
        </AppText>
      )}
      {viewport && imageSize && (
        <ZoomView
          viewport={viewport}
          content={{width: imageSize.width * scale, height: imageSize.height * scale}}
          focus={scaledFocus}>
          <Image source={{uri}} accessible aria-label="Photo of the receipt" style={styles.image} />
          {highlights.map((highlight, index) => (
            <View key={index} style={[styles.highlight, getHighlightStyle(highlight, scale)]} />
          ))}
        </ZoomView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {justifyContent: 'center', overflow: 'hidden', backgroundColor: photoColors.backdrop},
  image: {
    position: 'absolute',
    width: `${100 * OVERSAMPLING}%`,
    height: `${100 * OVERSAMPLING}%`,
    transformOrigin: 'left top',
    transform: [{scale: 1 / OVERSAMPLING}],
  },
  highlight: {position: 'absolute', borderWidth: 1.5, borderRadius: 4},
});
