import {usePreventRemove} from '@react-navigation/native';
import {ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';
import {useReferenceData} from '../../context/BusinessContext';
import {usePlatform, useToday} from '../../context/PlatformContext';
import {useAction} from '../../context/useAction';
import {getDateOrder} from '../../platform/locale';
import {FULL_CROP} from '../../services/receipts/crop';
import {Photo, Scan, rotatePhoto, scanPhoto} from '../../services/receipts/scanReceipt';
import {CropEditor} from './CropEditor';
import {photoColors} from './photoColors';

interface CropStepProps {
  initialPhoto: Photo;
  onScan: (scan: Scan, photo: Photo) => void;
  onRetake: () => void;
  /** Takes the place of closing the screen when the user goes back. */
  onBack?: () => void;
}

export function CropStep({initialPhoto, onScan, onRetake, onBack}: CropStepProps): ReactNode {
  const platform = usePlatform();
  const {currency} = useReferenceData().business;
  const today = useToday();
  const [photo, setPhoto] = useState(initialPhoto);
  const rotate = useAction(() => rotatePhoto(platform, photo), {onSuccess: setPhoto});
  const read = useAction(
    () => scanPhoto(platform, photo, {currency, today, dateOrder: getDateOrder(platform.locale)}),
    {onSuccess: scan => onScan(scan, photo)},
  );
  const isBusy = rotate.isPending || read.isPending;
  usePreventRemove(onBack !== undefined, () => onBack?.());

  return (
    <Screen
      title="Crop receipt"
      actions={[
        {
          icon: 'fit-to-screen-outline',
          label: 'Use the whole photo',
          isDisabled: isBusy,
          onPress: () => setPhoto({...photo, crop: FULL_CROP}),
        },
        {icon: 'rotate-right', label: 'Rotate', isDisabled: isBusy, onPress: rotate.run},
      ]}
      footer={
        <>
          <AppButton
            kind="secondary"
            title="Retake"
            isDisabled={read.isPending}
            onPress={onRetake}
          />
          <AppButton title="Read receipt" isBusy={isBusy} onPress={read.run} />
        </>
      }>
      <View style={[styles.container, isBusy && styles.busy]}>
        <CropEditor
          uri={platform.files.getUri(photo.path)}
          imageSize={photo}
          crop={photo.crop}
          onChange={crop => setPhoto({...photo, crop})}
        />
        <AppText
          variant="caption"
          color="onPrimary"
          align="center"
          aria-live="polite"
          style={styles.hint}>
          {read.isPending
            ? 'Reading the receipt on this phone…'
            : 'Drag the handles to the edges of the receipt'}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, backgroundColor: photoColors.backdrop},
  busy: {pointerEvents: 'none'},
  hint: {paddingHorizontal: 16, paddingBottom: 16},
});
