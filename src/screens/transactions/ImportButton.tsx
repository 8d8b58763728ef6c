import {useNavigation} from '@react-navigation/native';
import {ReactNode} from 'react';
import {AppButton} from '../../components/AppButton';

/** The next action of an empty inbox or list. */
export function ImportButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <AppButton
      kind="secondary"
      icon="tray-arrow-down"
      title="Import a statement"
      onPress={() => navigation.navigate('ImportStatement', {})}
    />
  );
}
