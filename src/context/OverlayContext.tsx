import {Fragment, PropsWithChildren, ReactNode, useCallback, useRef, useState} from 'react';
import {createRequiredContext} from './createRequiredContext';

/** Shows what `render` returns above all screens, and resolves with the value passed to `close`. */
export type ShowOverlay = <T>(render: (close: (value: T) => void) => ReactNode) => Promise<T>;

/** iOS ignores a modal or a system picker that is presented while another is being dismissed. */
const DISMISS_DELAY_MS = 60;

const [OverlayContext, useOverlay] = createRequiredContext<ShowOverlay>('OverlayContext');
export {useOverlay};

interface OverlayProviderProps extends PropsWithChildren {
  /** Unmounts the overlays for the time being, because a native modal would cover the lock screen. */
  isSuspended: boolean;
}

export function OverlayProvider({isSuspended, children}: OverlayProviderProps): ReactNode {
  const [overlays, setOverlays] = useState<{id: number; element: ReactNode}[]>([]);
  const nextId = useRef(0);

  const showOverlay = useCallback<ShowOverlay>(
    render =>
      new Promise(resolve => {
        const id = nextId.current++;
        const element = render(value => {
          setOverlays(current => current.filter(overlay => overlay.id !== id));
          setTimeout(() => resolve(value), DISMISS_DELAY_MS);
        });
        setOverlays(current => [...current, {id, element}]);
      }),
    [],
  );

  return (
    <OverlayContext value={showOverlay}>
      {children}
      {!isSuspended && overlays.map(({id, element}) => <Fragment key={id}>{element}</Fragment>)}
    </OverlayContext>
  );
}
