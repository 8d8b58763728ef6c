import {ReactNode, useEffect, useState} from 'react';
import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {Screen, ScrollScreen} from '../../components/Screen';
import {usePlatform} from '../../context/PlatformContext';
import {useAppForeground} from '../../context/useAppForeground';
import {Viewfinder} from './Viewfinder';

interface CameraStepProps {
  isBusy: boolean;
  /** Receives the function that gets the image's URI from the camera or the library. */
  onImage: (getImageUri: () => Promise<string | null>) => void;
}

export const CAMERA_TITLE = 'Scan receipt';

/** Asks for the camera once, and checks again when the user returns from the system settings. */
function useCameraPermission(): boolean | undefined {
  const {camera} = usePlatform();
  const [isAllowed, setIsAllowed] = useState<boolean>();
  useEffect(() => {
    camera.requestPermission().then(setIsAllowed, () => setIsAllowed(false));
  }, [camera]);
  useAppForeground(async () => {
    if (isAllowed === false) {
      setIsAllowed(await camera.hasPermission());
    }
  });
  return isAllowed;
}

export function CameraStep({isBusy, onImage}: CameraStepProps): ReactNode {
  const {camera, imagePicker} = usePlatform();
  const isAllowed = useCameraPermission();
  const [cameraError, setCameraError] = useState<Error | null>(null);
  const pickImage = (): void => onImage(imagePicker.pickImage);
  const libraryButton = (
    <AppButton title="Choose a photo" icon="image-outline" isBusy={isBusy} onPress={pickImage} />
  );

  if (isAllowed === false) {
    return (
      <ScrollScreen title={CAMERA_TITLE}>
        <EmptyState
          illustration="camera-off-outline"
          title="Camera access is off"
          message="Ledgerwren uses the camera only to photograph receipts, and the photos never leave this phone. Allow it in Settings, or choose a photo you already have.">
          {libraryButton}
          <AppButton kind="secondary" title="Open Settings" onPress={camera.openSettings} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  if (cameraError) {
    return (
      <ScrollScreen title={CAMERA_TITLE}>
        <EmptyState
          illustration="camera-off-outline"
          title="The camera isn’t available"
          message="Another app may be using it. You can choose a photo of the receipt instead.">
          {libraryButton}
          <AppButton kind="secondary" title="Try again" onPress={() => setCameraError(null)} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <Screen title={CAMERA_TITLE}>
      {isAllowed && (
        <Viewfinder
          isBusy={isBusy}
          onCapture={onImage}
          onPickImage={pickImage}
          onError={setCameraError}
        />
      )}
    </Screen>
  );
}
