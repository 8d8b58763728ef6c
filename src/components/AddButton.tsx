import {useNavigation} from '@react-navigation/native';
import {ReactNode} from 'react';
import {createThemedStyles} from '../theme';
import {PALETTE} from '../utils/palette';
import {IconAvatar} from './Avatar';
import {Icon} from './Icon';
import {Touchable} from './Touchable';
import {useChoiceSheet} from './sheets/ChoiceSheet';

const ADD_ACTIONS = [
  {
    route: 'TransactionEditor',
    label: 'Add transaction',
    icon: 'swap-vertical',
    color: PALETTE.blue,
  },
  {route: 'ReceiptCapture', label: 'Scan receipt', icon: 'camera-outline', color: PALETTE.orange},
  {
    route: 'ImportStatement',
    label: 'Import statement',
    icon: 'tray-arrow-down',
    color: PALETTE.teal,
  },
  {
    route: 'InvoiceEditor',
    label: 'New invoice',
    icon: 'file-document-outline',
    color: PALETTE.purple,
  },
] as const;

interface AddButtonProps {
  /** Replaces the sheet of actions with one action. */
  action?: {label: string; onPress: () => void};
}

/** The floating plus button of a tab. */
export function AddButton({action}: AddButtonProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const chooseOption = useChoiceSheet();

  async function chooseAction(): Promise<void> {
    const options = ADD_ACTIONS.map(({route, label, icon, color}) => ({
      value: route,
      label,
      leading: <IconAvatar icon={icon} color={color} />,
    }));
    const route = await chooseOption({title: 'Add to your books', options});
    if (route) {
      navigation.navigate(route, {});
    }
  }

  return (
    <Touchable
      aria-label={action?.label ?? 'Add'}
      onPress={() => (action ? action.onPress() : chooseAction())}
      style={styles.button}>
      <Icon name="plus" size={28} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    right: 16,
    bottom: 16,
    width: 56,
    height: 56,
    borderRadius: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    boxShadow: '0 4px 12px rgba(25, 118, 210, 0.4)',
  },
}));
