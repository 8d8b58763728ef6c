import {PropsWithChildren, ReactNode, RefObject, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SwipeRow} from 'react-native-swipe-list-view';
import {AppText} from '../../components/AppText';
import {Icon, IconName} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {ColorName, useColors} from '../../theme';

const ACTION_WIDTH = 68;

/** The row of a list whose actions are showing. Opening another closes it. */
export type OpenRowRef = RefObject<SwipeRow<unknown> | null>;

export interface SwipeAction {
  title: string;
  icon: IconName;
  fill: ColorName;
  onPress: () => void;
}

interface SwipeActionsProps extends PropsWithChildren {
  /** Identifies the content, because a virtualised list reuses a row for other content. */
  rowId: number;
  actions: SwipeAction[];
  openRowRef: OpenRowRef;
}

/** A row that slides left to show its actions. While they show, a tap on the row only closes it. */
export function SwipeActions({rowId, actions, openRowRef, children}: SwipeActionsProps): ReactNode {
  const colors = useColors();
  const rowRef = useRef<SwipeRow<unknown>>(null);
  // The buttons exist only during a swipe, which keeps them from screen readers and scrolling cheap.
  const [swipedRowId, setSwipedRowId] = useState<number | null>(null);
  const isSwiped = swipedRowId === rowId;
  const openOffset = -ACTION_WIDTH * actions.length;

  useEffect(() => {
    if (swipedRowId !== null && swipedRowId !== rowId) {
      rowRef.current?.closeRowWithoutAnimation();
    }
  }, [rowId, swipedRowId]);

  function beginSwipe(): void {
    if (openRowRef.current !== rowRef.current) {
      openRowRef.current?.closeRow();
    }
    openRowRef.current = rowRef.current;
    setSwipedRowId(rowId);
  }

  return (
    <SwipeRow
      ref={rowRef}
      disableRightSwipe
      disableHiddenLayoutCalculation
      disableLeftSwipe={actions.length === 0}
      closeOnRowPress={false}
      directionalDistanceChangeThreshold={8}
      swipeToOpenPercent={30}
      rightOpenValue={openOffset}
      stopRightSwipe={openOffset}
      swipeGestureBegan={beginSwipe}
      onRowDidClose={() => setSwipedRowId(null)}>
      <View style={styles.actions}>
        {isSwiped &&
          actions.map(({title, icon, fill, onPress}) => (
            <Touchable
              key={title}
              onPress={() => {
                rowRef.current?.closeRow();
                onPress();
              }}
              style={[styles.action, {backgroundColor: colors[fill]}]}>
              <Icon name={icon} size={20} color="onPrimary" />
              <AppText variant="chip" color="onPrimary" maxFontSizeMultiplier={1.4}>
                {title}
              </AppText>
            </Touchable>
          ))}
      </View>
      <View>
        {children}
        {isSwiped && (
          <Touchable
            aria-label="Hide actions"
            onPress={() => rowRef.current?.closeRow()}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  actions: {flex: 1, flexDirection: 'row', justifyContent: 'flex-end'},
  action: {width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2},
});
