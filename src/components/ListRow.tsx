import {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ColorName, sizes} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** A string is shown as a caption of up to two lines. */
  subtitle?: ReactNode;
  /** Usually an avatar. */
  leading?: ReactNode;
  /** An amount or a chip; a string is shown as a caption. It is part of the pressable area. */
  trailing?: ReactNode;
  /** A control of its own at the end of the row, outside the pressable area. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

function renderCaption(content: ReactNode): ReactNode {
  return typeof content === 'string' && content !== '' ? (
    <AppText variant="caption" numberOfLines={2}>
      {content}
    </AppText>
  ) : (
    content || null
  );
}

export function ListRow(props: ListRowProps): ReactNode {
  const {title, titleColor, subtitle, leading, trailing, accessory, hasChevron, onPress} = props;
  const mainStyle = [styles.main, accessory ? styles.beforeAccessory : null];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="label" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {renderCaption(subtitle)}
      </View>
      {trailing ? <View style={styles.trailing}>{renderCaption(trailing)}</View> : null}
      {hasChevron && <Icon name="chevron-right" size={20} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          feedback="highlight"
          onPress={() => onPress()}
          onLongPress={props.onLongPress}
          style={mainStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.rowHeight,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: 10,
  },
  beforeAccessory: {paddingRight: 4},
  text: {flex: 1, gap: 1},
  trailing: {alignItems: 'flex-end', gap: 2, maxWidth: '55%'},
  accessory: {flexDirection: 'row', alignItems: 'center', paddingRight: 12},
});
