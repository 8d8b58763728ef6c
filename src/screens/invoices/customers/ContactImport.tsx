import {ReactNode, useState} from 'react';
import {Linking} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {InitialsAvatar} from '../../../components/Avatar';
import {Notice} from '../../../components/Notice';
import {useChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import {usePlatform} from '../../../context/PlatformContext';
import {useAction} from '../../../context/useAction';
import type {Contact} from '../../../platform/contacts';

/** A button that lets the user choose one of the phone's contacts. */
export function ContactImport({onChoose}: {onChoose: (contact: Contact) => void}): ReactNode {
  const {contacts} = usePlatform();
  const chooseOption = useChoiceSheet();
  const [isDenied, setIsDenied] = useState(false);
  const importContact = useAction(
    async () => {
      const allContacts = await contacts.listContacts();
      setIsDenied(allContacts === null);
      const options = allContacts?.map(contact => ({
        value: contact,
        label: [...new Set([contact.name, contact.company])].filter(text => text).join(', '),
        subtitle: contact.email,
        leading: <InitialsAvatar name={contact.name || contact.company} />,
      }));
      const contact = options && (await chooseOption({title: 'Contacts', options}));
      if (contact) {
        onChoose(contact);
      }
    },
    {describeError: () => 'Your contacts couldn’t be read. You can type the details instead.'},
  );

  return (
    <>
      <AppButton
        kind="secondary"
        icon="contacts-outline"
        title="Import from contacts"
        isBusy={importContact.isPending}
        onPress={importContact.run}
      />
      {isDenied && (
        <Notice
          tone="warning"
          text="Ledgerwren isn’t allowed to see your contacts. Allow it, or type the details."
          action={{title: 'Settings', onPress: () => Linking.openSettings()}}
        />
      )}
    </>
  );
}
