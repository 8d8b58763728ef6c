import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {FieldRow, ValueRow} from '../../components/forms/FieldRow';
import {IconButton} from '../../components/IconButton';
import {useBooks} from '../../context/BooksContext';
import {usePlatform} from '../../context/PlatformContext';
import {useAction} from '../../context/useAction';
import {importLogo} from '../../services/settings/logo';
import {lightColors} from '../../theme';

interface LogoFieldProps {
  logoPath: string | null;
  onChange: (logoPath: string | null) => void;
}

export function LogoField({logoPath, onChange}: LogoFieldProps): ReactNode {
  const books = useBooks();
  const platform = usePlatform();
  const pickLogo = useAction(
    async () => {
      const uri = await platform.imagePicker.pickImage();
      if (uri !== null) {
        onChange(await importLogo(books, platform, uri));
      }
    },
    {describeError: () => 'That picture couldn’t be used. Try a PNG or JPEG.'},
  );

  if (logoPath === null) {
    return (
      <ValueRow
        label="Logo"
        value="Choose a picture"
        valueColor="accent"
        icon="image-plus-outline"
        onPress={pickLogo.run}
      />
    );
  }
  return (
    <FieldRow
      label="Logo"
      accessory={
        <View style={styles.buttons}>
          <IconButton icon="image-edit-outline" label="Change logo" onPress={pickLogo.run} />
          <IconButton icon="close" label="Remove logo" onPress={() => onChange(null)} />
        </View>
      }>
      <Image
        aria-label="Your logo"
        resizeMode="contain"
        source={{uri: platform.files.getUri(`${books.directory}/${logoPath}`)}}
        style={styles.logo}
      />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', marginRight: -12},
  // White in both themes, like the page of an invoice.
  logo: {
    width: 72,
    height: 48,
    marginVertical: 8,
    borderRadius: 4,
    backgroundColor: lightColors.card,
  },
});
