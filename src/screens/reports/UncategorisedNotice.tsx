import {useNavigation} from '@react-navigation/native';
import {ReactNode} from 'react';
import {Notice} from '../../components/Notice';

export function UncategorisedNotice(): ReactNode {
  const navigation = useNavigation();
  const openInbox = (): void => navigation.navigate('Tabs', {screen: 'Inbox'}, {pop: true});
  return (
    <Notice
      tone="warning"
      text="Some money still needs a category, so these figures may change."
      action={{title: 'Review', onPress: openInbox}}
    />
  );
}
