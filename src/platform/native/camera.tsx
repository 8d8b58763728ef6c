import {ReactElement, useEffect, useImperativeHandle, useState} from 'react';
import {Linking, StyleSheet} from 'react-native';
import {
  Camera as VisionCameraView,
  VisionCamera,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type {Camera, CameraViewProps} from '../receiptCapabilities';
import {convertPathToUri} from './paths';

function CameraView({ref, isActive, isTorchOn, onReady, onError}: CameraViewProps): ReactElement {
  const hasTorch = useCameraDevice('back')?.hasTorch ?? false;
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});
  // The torch can be set only while the session runs.
  const [isRunning, setIsRunning] = useState(false);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const {filePath} = await photoOutput.capturePhotoToFile({flashMode: 'off'}, {});
      return convertPathToUri(filePath);
    },
  }));

  useEffect(() => {
    if (isRunning) {
      onReady({hasTorch});
    }
  }, [isRunning, hasTorch, onReady]);

  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <VisionCameraView
      style={StyleSheet.absoluteFill}
      device="back"
      // A phone held flat above a receipt has no reliable device orientation.
      orientationSource="interface"
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={hasTorch && isRunning ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}

export const nativeCamera: Camera = {
  hasPermission: async () => VisionCamera.cameraPermissionStatus === 'authorized',
  requestPermission: () => VisionCamera.requestCameraPermission(),
  openSettings: () => Linking.openSettings(),
  View: CameraView,
};
