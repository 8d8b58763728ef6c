import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirmation} from '../ConfirmDialog';

/**
 * Asks before the screen closes while `isDirty`. Returns the function that leaves without asking,
 * for use after a save; it goes back unless it is given another navigation.
 */
export function useUnsavedChangesGuard(isDirty: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeaveAllowed = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirmTitle: 'Discard',
      cancelTitle: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty, async ({data}) => {
    if (isLeaveAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return (navigate = navigation.goBack) => {
    isLeaveAllowed.current = true;
    navigate();
  };
}
