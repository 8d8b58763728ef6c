import {ReactNode, useEffect, useEffectEvent, useState} from 'react';
import {ScrollScreen} from '../../components/Screen';
import {SkeletonRows} from '../../components/SkeletonRows';
import {usePlatform} from '../../context/PlatformContext';
import {useAction} from '../../context/useAction';
import type {ScreenProps} from '../../navigation/types';
import {
  Photo,
  Scan,
  UnreadableImageError,
  preparePhoto,
  removeScanFiles,
} from '../../services/receipts/scanReceipt';
import {CAMERA_TITLE, CameraStep} from './CameraStep';
import {CropStep} from './CropStep';
import {ReviewStep} from './ReviewStep';

type Step =
  | {name: 'sharedImage'}
  | {name: 'camera'}
  | {name: 'crop'; photo: Photo; scan?: Scan}
  | {name: 'review'; photo: Photo; scan: Scan};

function describeImageError(error: unknown): string | null {
  return error instanceof UnreadableImageError
    ? 'That picture can’t be opened. Take a photo, or choose another one.'
    : null;
}

/** Takes a receipt from the camera through cropping to review, as one screen of the stack. */
export function ReceiptCaptureScreen({
  navigation,
  route,
}: ScreenProps<'ReceiptCapture'>): ReactNode {
  const {imageUri, returnRouteKey} = route.params ?? {};
  const platform = usePlatform();
  const [step, setStep] = useState<Step>(imageUri ? {name: 'sharedImage'} : {name: 'camera'});
  const openCamera = (): void => setStep({name: 'camera'});

  const openImage = useAction(
    async (getImageUri: () => Promise<string | null>) => {
      const uri = await getImageUri();
      if (uri !== null) {
        setStep({name: 'crop', photo: await preparePhoto(platform, uri)});
      }
    },
    {describeError: describeImageError},
  );

  const openSharedImage = useEffectEvent(async (uri: string) => {
    await openImage.run(async () => uri);
    setStep(current => (current.name === 'sharedImage' ? {name: 'camera'} : current));
  });
  useEffect(() => {
    if (imageUri) {
      openSharedImage(imageUri);
    }
  }, [imageUri]);

  useEffect(
    () => () => {
      // An image from another app opens a second capture screen above one that is in use.
      const {routes} = navigation.getState();
      if (!routes.some(({key, name}) => name === 'ReceiptCapture' && key !== route.key)) {
        removeScanFiles(platform.files);
      }
    },
    [navigation, platform, route.key],
  );

  switch (step.name) {
    case 'sharedImage':
      return (
        <ScrollScreen title={CAMERA_TITLE}>
          <SkeletonRows />
        </ScrollScreen>
      );
    case 'camera':
      return <CameraStep isBusy={openImage.isPending} onImage={openImage.run} />;
    case 'crop': {
      const previousScan = step.scan;
      return (
        <CropStep
          key={step.photo.path}
          initialPhoto={step.photo}
          onScan={(scan, photo) => setStep({name: 'review', photo, scan})}
          onRetake={openCamera}
          onBack={previousScan && (() => setStep({...step, name: 'review', scan: previousScan}))}
        />
      );
    }
    case 'review':
      return (
        <ReviewStep
          scan={step.scan}
          returnRouteKey={returnRouteKey}
          onCrop={() => setStep({...step, name: 'crop'})}
          onRetake={openCamera}
        />
      );
  }
}
