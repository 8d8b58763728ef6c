import {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {createThemedStyles} from '../../theme';
import {useInbox} from './useInbox';

const MAX_SHOWN_COUNT = 99;

export function InboxBadge(): ReactNode {
  const styles = useStyles();
  const itemCount = useInbox().data?.items.length ?? 0;
  return itemCount === 0 ? null : (
    <View role="img" aria-label={`${itemCount} to review`} style={styles.badge}>
      <AppText variant="chip" color="onPrimary" align="center" allowFontScaling={false}>
        {itemCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : itemCount}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 9,
    backgroundColor: colors.danger,
  },
}));
