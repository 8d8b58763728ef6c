import {useIsFocused} from '@react-navigation/native';
import {ReactNode, useCallback, useEffect, useRef, useState} from 'react';
import {ActivityIndicator, AppState, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import {usePlatform} from '../../context/PlatformContext';
import type {CameraHandle} from '../../platform/receiptCapabilities';
import {photoColors} from './photoColors';

interface ViewfinderProps {
  isBusy: boolean;
  /** Receives the function that takes the photo, so that the caller reports its failure. */
  onCapture: (capturePhoto: () => Promise<string | null>) => void;
  onPickImage: () => void;
  onError: (error: Error) => void;
}

function useIsInForeground(): boolean {
  const [isInForeground, setIsInForeground] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsInForeground(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isInForeground;
}

export function Viewfinder({isBusy, onCapture, onPickImage, onError}: ViewfinderProps): ReactNode {
  const {camera} = usePlatform();
  const cameraRef = useRef<CameraHandle>(null);
  const [features, setFeatures] = useState<{hasTorch: boolean} | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const capturePhoto = useCallback(async () => cameraRef.current?.capturePhoto() ?? null, []);

  return (
    <View style={styles.container}>
      <View style={styles.preview}>
        <camera.View
          ref={cameraRef}
          isActive={isFocused && isInForeground}
          isTorchOn={isTorchOn}
          onReady={setFeatures}
          onError={onError}
        />
        <View style={styles.overlay}>
          <AppText variant="caption" color="onPrimary" align="center" style={styles.hint}>
            Fit the whole receipt in the frame
          </AppText>
          <View style={styles.guide} />
        </View>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="image-outline"
          label="Choose a photo"
          color="onPrimary"
          isDisabled={isBusy}
          onPress={onPickImage}
        />
        <Touchable
          aria-label="Take photo"
          disabled={features === null || isBusy}
          style={styles.shutter}
          onPress={() => onCapture(capturePhoto)}>
          {features === null || isBusy ? (
            <ActivityIndicator aria-label="Working" color={photoColors.control} />
          ) : (
            <View style={styles.shutterCore} />
          )}
        </Touchable>
        <IconButton
          icon={isTorchOn ? 'flash' : 'flash-off'}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          color="onPrimary"
          isDisabled={!features?.hasTorch}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, backgroundColor: photoColors.backdrop},
  preview: {flex: 1, overflow: 'hidden'},
  overlay: {flex: 1, alignItems: 'center', gap: 12, padding: 16, pointerEvents: 'none'},
  hint: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 15,
    overflow: 'hidden',
    backgroundColor: photoColors.scrim,
  },
  guide: {
    flex: 1,
    width: '80%',
    marginBottom: 16,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: photoColors.control,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingVertical: 20,
  },
  shutter: {
    width: 76,
    height: 76,
    borderRadius: 38,
    borderWidth: 4,
    borderColor: photoColors.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shutterCore: {width: 58, height: 58, borderRadius: 29, backgroundColor: photoColors.control},
});
