import {ReactNode, useRef} from 'react';
import {Image, StyleSheet, View, ViewProps} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {Crop, CropHandle, moveCropHandle} from '../../services/receipts/crop';
import {sizes} from '../../theme';
import {Size, getFitScale} from '../../utils/geometry';
import {photoColors} from './photoColors';
import {useLayoutSize} from './useLayoutSize';

interface CropEditorProps {
  uri: string;
  imageSize: Size;
  crop: Crop;
  onChange: (crop: Crop) => void;
}

interface HandleProps extends Pick<CropEditorProps, 'crop' | 'onChange'> {
  /** A corner has no label, because a screen reader moves the edges. */
  handle: CropHandle & {label?: string};
  /** The size of the photo on the screen. */
  size: Size;
}

const HANDLES: HandleProps['handle'][] = [
  {horizontal: 0, vertical: -1, label: 'Top edge'},
  {horizontal: 0, vertical: 1, label: 'Bottom edge'},
  {horizontal: -1, vertical: 0, label: 'Left edge'},
  {horizontal: 1, vertical: 0, label: 'Right edge'},
  {horizontal: -1, vertical: -1},
  {horizontal: 1, vertical: -1},
  {horizontal: -1, vertical: 1},
  {horizontal: 1, vertical: 1},
];
/** Keeps the handles on the screen, and clear of the system's edge gestures. */
const MARGIN = 36;
const ACCESSIBLE_STEP = 0.05;

function Handle({handle, crop, size, onChange}: HandleProps): ReactNode {
  const initialCrop = useRef(crop);
  const x = crop[0] + (crop[2] * (handle.horizontal + 1)) / 2;
  const y = crop[1] + (crop[3] * (handle.vertical + 1)) / 2;
  const pan = Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onStart(() => {
      initialCrop.current = crop;
    })
    .onUpdate(({translationX, translationY}) => {
      const [dx, dy] = [translationX / size.width, translationY / size.height];
      onChange(moveCropHandle(initialCrop.current, handle, dx, dy));
    });
  const sliderProps: ViewProps = {
    accessible: true,
    role: 'slider',
    'aria-label': handle.label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(100 * (handle.vertical === 0 ? x : y)),
    accessibilityActions: [{name: 'increment'}, {name: 'decrement'}],
    onAccessibilityAction: ({nativeEvent: {actionName}}) => {
      const step = actionName === 'increment' ? ACCESSIBLE_STEP : -ACCESSIBLE_STEP;
      onChange(moveCropHandle(crop, handle, step, step));
    },
  };
  const edgeStyle = handle.vertical === 0 ? styles.verticalGrip : styles.horizontalGrip;
  return (
    <GestureDetector gesture={pan}>
      <View
        collapsable={false}
        style={[styles.handle, {left: MARGIN + x * size.width, top: MARGIN + y * size.height}]}
        {...(handle.label ? sliderProps : {})}>
        <View style={[styles.grip, handle.label ? edgeStyle : null]} />
      </View>
    </GestureDetector>
  );
}

export function CropEditor({uri, imageSize, crop, onChange}: CropEditorProps): ReactNode {
  const [viewport, handleLayout] = useLayoutSize();
  const scale = viewport
    ? getFitScale(imageSize, {
        width: viewport.width - 2 * MARGIN,
        height: viewport.height - 2 * MARGIN,
      })
    : 0;
  const size = {width: imageSize.width * scale, height: imageSize.height * scale};
  const [x, y, width, height] = crop;
  const shadeWidths = {
    borderLeftWidth: x * size.width,
    borderTopWidth: y * size.height,
    borderRightWidth: Math.max(0, 1 - x - width) * size.width,
    borderBottomWidth: Math.max(0, 1 - y - height) * size.height,
  };
  return (
    <View style={styles.container} onLayout={handleLayout}>
      <View style={styles.canvas}>
        <Image source={{uri}} accessible aria-label="Photo of the receipt" style={size} />
        <View style={[styles.shade, size, shadeWidths]}>
          <View style={styles.frame} />
        </View>
        {HANDLES.map((handle, index) => (
          <Handle key={index} handle={handle} crop={crop} size={size} onChange={onChange} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  canvas: {padding: MARGIN},
  shade: {position: 'absolute', left: MARGIN, top: MARGIN, borderColor: photoColors.scrim},
  frame: {flex: 1, borderWidth: 2, borderColor: photoColors.certain},
  handle: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -sizes.touchTarget / 2,
    marginTop: -sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 3,
    borderColor: photoColors.certain,
    backgroundColor: photoColors.control,
  },
  horizontalGrip: {width: 32, height: 12},
  verticalGrip: {width: 12, height: 32},
});
