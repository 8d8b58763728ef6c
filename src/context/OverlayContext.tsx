import {Fragment, PropsWithChildren, ReactNode, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {createRequiredContext} from './createRequiredContext';

type RenderOverlay<T> = (close: (value: T) => void) => ReactNode;

interface Overlays {
  /** Shows what `render` returns above all screens, and resolves with the value passed to `close`. */
  showOverlay: <T>(render: RenderOverlay<T>) => Promise<T>;
  /**
   * Does the same for a native modal. iOS cannot present two at once, so while one is open, as
   * after a double tap, this shows nothing and resolves undefined.
   */
  showModal: <T>(render: RenderOverlay<T>) => Promise<T | undefined>;
}

/** iOS ignores a modal or a system picker that is presented while another is being dismissed. */
const DISMISS_DELAY_MS = 60;

const [OverlayContext, useOverlay] = createRequiredContext<Overlays>('OverlayContext');
export {useOverlay};

interface OverlayProviderProps extends PropsWithChildren {
  /** Unmounts the overlays for the time being, because a native modal would cover the lock screen. */
  isSuspended: boolean;
}

export function OverlayProvider({isSuspended, children}: OverlayProviderProps): ReactNode {
  const [overlays, setOverlays] = useState<{id: number; element: ReactNode; isModal: boolean}[]>(
    [],
  );
  const nextId = useRef(0);
  const openModalId = useRef<number | null>(null);

  const actions = useMemo<Overlays>(() => {
    function addOverlay<T>(render: RenderOverlay<T>, isModal: boolean): Promise<T> {
      return new Promise(resolve => {
        const id = nextId.current++;
        if (isModal) {
          openModalId.current = id;
        }
        const element = render(value => {
          if (openModalId.current === id) {
            openModalId.current = null;
          }
          setOverlays(current => current.filter(overlay => overlay.id !== id));
          setTimeout(() => resolve(value), DISMISS_DELAY_MS);
        });
        setOverlays(current => [...current, {id, element, isModal}]);
      });
    }

    return {
      showOverlay: render => addOverlay(render, false),
      showModal: async render =>
        openModalId.current === null ? addOverlay(render, true) : undefined,
    };
  }, []);

  // A native modal hides the screens from TalkBack by itself; another overlay does not.
  const isCovered = overlays.some(overlay => !overlay.isModal);
  return (
    <OverlayContext value={actions}>
      <View
        collapsable={false}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}>
        {children}
      </View>
      {!isSuspended && overlays.map(({id, element}) => <Fragment key={id}>{element}</Fragment>)}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  screens: {flex: 1},
});
