import type {ReactNode} from 'react';
import {Image} from 'react-native';
import {useBooks} from '../../context/BooksContext';
import {usePlatform} from '../../context/PlatformContext';
import {createThemedStyles} from '../../theme';

export function useReceiptUri(imagePath: string): string {
  return usePlatform().files.getUri(`${useBooks().directory}/${imagePath}`);
}

export function ReceiptThumbnail({imagePath}: {imagePath: string}): ReactNode {
  const styles = useStyles();
  const uri = useReceiptUri(imagePath);
  return <Image aria-hidden source={{uri}} resizeMethod="resize" style={styles.thumbnail} />;
}

const useStyles = createThemedStyles(colors => ({
  thumbnail: {
    width: 38,
    height: 48,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.input,
  },
}));
