import type {ReactNode} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {TextButton} from '../../components/TextButton';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles, sizes} from '../../theme';
import type {FieldSource} from './useReceiptForm';

interface ReceiptFormRowProps {
  source: FieldSource | undefined;
  onShowSource: () => void;
  onConfirm: () => void;
  /** Returns the field, with `accessory` at its end. */
  children: (accessory: ReactNode) => ReactNode;
}

/** Below this window width, at the default text size, Confirm has no room beside the value. */
const MIN_INLINE_WIDTH = 370;

/** Adds a confidence chip to a field, and turns it amber until an uncertain value is confirmed. */
export function ReceiptFormRow({
  source,
  onShowSource,
  onConfirm,
  children,
}: ReceiptFormRowProps): ReactNode {
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const isUnconfirmed = source?.status === 'unconfirmed';
  const isBelow = isUnconfirmed && width / fontScale < MIN_INLINE_WIDTH;

  function renderControls({field, conf, status}: FieldSource): ReactNode {
    const percentage = `${Math.round(conf * 100)}%`;
    const description = status === 'confirmed' ? 'confirmed' : `${percentage} sure`;
    return (
      <View style={[styles.controls, isBelow && styles.controlsBelow]}>
        <Touchable
          aria-label={`Show ${field} on the photo, ${description}`}
          style={styles.chip}
          onPress={onShowSource}>
          {status === 'certain' && <Chip label={percentage} tone="success" />}
          {status === 'confirmed' && <Chip label="Checked" icon="check" tone="success" />}
          {isUnconfirmed && (
            <AppText variant="chip" color="warning">
              {percentage}
            </AppText>
          )}
        </Touchable>
        {isUnconfirmed && (
          <TextButton title="Confirm" label={`Confirm ${field}`} onPress={onConfirm} />
        )}
      </View>
    );
  }

  const controls = source && renderControls(source);
  return (
    <View style={isUnconfirmed && styles.unconfirmed}>
      {children(isBelow ? null : controls)}
      {isBelow && controls}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  unconfirmed: {backgroundColor: colors.warningTint},
  controls: {flexDirection: 'row', alignItems: 'center'},
  controlsBelow: {justifyContent: 'flex-end', marginTop: -12, paddingHorizontal: sizes.cardPadding},
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
