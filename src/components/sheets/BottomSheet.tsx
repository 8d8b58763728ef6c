import {ReactNode, useCallback, useEffect, useRef} from 'react';
import {Keyboard, View} from 'react-native';
import ActionSheet, {ActionSheetRef} from 'react-native-actions-sheet';
import {useReducedMotion} from 'react-native-reanimated';
import {useOverlay} from '../../context/OverlayContext';
import {createThemedStyles} from '../../theme';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';

type RenderContent<T> = (choose: (value: T) => void) => ReactNode;

interface BottomSheetProps<T> {
  title: string;
  renderContent: RenderContent<T>;
  onClose: (value: T | undefined) => void;
}

function BottomSheet<T>({title, renderContent, onClose}: BottomSheetProps<T>): ReactNode {
  const styles = useStyles();
  const sheet = useRef<ActionSheetRef>(null);
  const chosenValue = useRef<T>(undefined);

  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.show();
  }, []);

  function choose(value: T): void {
    chosenValue.current = value;
    sheet.current?.hide();
  }

  return (
    <ActionSheet
      ref={sheet}
      animated={!useReducedMotion()}
      defaultOverlayOpacity={0.4}
      disableElevation
      backdropProps={{'aria-label': 'Dismiss', role: 'button'}}
      containerStyle={styles.sheet}
      onClose={() => onClose(chosenValue.current)}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label="Close" onPress={() => sheet.current?.hide()} />
      </View>
      {renderContent(choose)}
    </ActionSheet>
  );
}

/**
 * Returns a function that opens a sheet, and resolves once it has closed: with the value that its
 * content passed to `choose`, or undefined when it was dismissed. A sheet cannot open another.
 */
export function useBottomSheet(): <T>(
  title: string,
  renderContent: RenderContent<T>,
) => Promise<T | undefined> {
  const {showModal} = useOverlay();
  return useCallback(
    <T,>(title: string, renderContent: RenderContent<T>) =>
      showModal<T | undefined>(close => (
        <BottomSheet title={title} renderContent={renderContent} onClose={close} />
      )),
    [showModal],
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {borderTopLeftRadius: 20, borderTopRightRadius: 20, backgroundColor: colors.card},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
    paddingTop: 8,
  },
  title: {flex: 1},
}));
