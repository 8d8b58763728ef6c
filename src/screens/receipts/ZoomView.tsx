import {PropsWithChildren, ReactNode, useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {IconButton} from '../../components/IconButton';
import type {Box, Size} from '../../utils/geometry';
import {photoColors} from './photoColors';

interface ZoomViewProps extends PropsWithChildren {
  viewport: Size;
  /** The size of the children, which fit the viewport. */
  content: Size;
  /** A part of the content to bring to the centre, whenever this object changes. */
  focus: {box: Box} | null;
}

/** The scale, and the offset of the content's centre from the viewport's. */
type Zoom = {scale: number; x: number; y: number};

const MAX_SCALE = 8;

/** Shows its children with pinch, drag and double-tap zoom, and a button that does the same. */
export function ZoomView({viewport, content, focus, children}: ZoomViewProps): ReactNode {
  const zoom = useSharedValue<Zoom>({scale: 1, x: 0, y: 0});
  const [isZoomed, setIsZoomed] = useState(false);
  /** The scale at which a till receipt fills the viewport's width. */
  const readingScale = clamp(viewport.width / content.width, 1.5, MAX_SCALE);

  function limitZoom({scale, x, y}: Zoom): Zoom {
    'worklet';
    const maxX = Math.max(0, (content.width * scale - viewport.width) / 2);
    const maxY = Math.max(0, (content.height * scale - viewport.height) / 2);
    return {scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY)};
  }

  /** Centres the point at `x` and `y` of the content. */
  function zoomTo(scale: number, x: number, y: number): void {
    const offset = {x: (content.width / 2 - x) * scale, y: (content.height / 2 - y) * scale};
    zoom.set(withTiming(limitZoom({scale, ...offset})));
    setIsZoomed(scale > 1);
  }

  function toggleZoom(x = content.width / 2, y = 0): void {
    zoomTo(isZoomed ? 1 : readingScale, x, y);
  }

  const showBox = useEffectEvent(([x, y, width, height]: Box) => {
    const scale = clamp((0.9 * viewport.width) / width, 1, readingScale);
    zoomTo(scale, x + width / 2, y + height / 2);
  });
  useEffect(() => {
    if (focus) {
      showBox(focus.box);
    }
  }, [focus]);

  const pinch = Gesture.Pinch()
    .onChange(({scaleChange, focalX, focalY}) => {
      const {scale, x, y} = zoom.get();
      const change = clamp(scale * scaleChange, 1, MAX_SCALE) / scale;
      // The point between the fingers stays where it is.
      const focalOffset = {x: focalX - viewport.width / 2, y: focalY - viewport.height / 2};
      zoom.set(
        limitZoom({
          scale: scale * change,
          x: focalOffset.x + (x - focalOffset.x) * change,
          y: focalOffset.y + (y - focalOffset.y) * change,
        }),
      );
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, zoom.get().scale > 1));
  // Until the content is zoomed, a drag scrolls the screen.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({changeX, changeY}) => {
      const {scale, x, y} = zoom.get();
      zoom.set(limitZoom({scale, x: x + changeX, y: y + changeY}));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .runOnJS(true)
    .onEnd(({x, y}) =>
      toggleZoom(
        x - (viewport.width - content.width) / 2,
        y - (viewport.height - content.height) / 2,
      ),
    );

  const zoomStyle = useAnimatedStyle(() => {
    const {scale, x, y} = zoom.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[content, zoomStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.button}>
        <IconButton
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          color="onPrimary"
          onPress={toggleZoom}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  button: {
    position: 'absolute',
    right: 8,
    bottom: 8,
    borderRadius: 24,
    backgroundColor: photoColors.scrim,
  },
});
