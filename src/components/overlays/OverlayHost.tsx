import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import { AbsoluteFill, FlexColumn } from '../Flex';

type RenderOverlay<T> = (close: (value: T | null) => void) => ReactNode;

interface Overlays {
  /** Resolves to the value passed to `close`, or to null when hardware back dismisses the overlay. */
  showOverlay<T>(render: RenderOverlay<T>, options?: { isDismissible: boolean }): Promise<T | null>;
  /** Closes every dismissible overlay. Call it before replacing the screen that opened them. */
  dismissOverlays(): void;
}

interface OverlayEntry {
  id: number;
  content: ReactNode;
  dismiss(): void;
}

const [OverlaysProvider, useOverlays] = createRequiredContext<Overlays>('Overlays');
export { useOverlays };

/**
 * Draws dialogs and sheets above its children. They are plain views and not `Modal`s, because iOS
 * cannot present a picker while a modal is being dismissed.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const nextIdRef = useRef(0);
  const dismissHandlersRef = useRef(new Set<() => void>());
  const topEntry = entries.at(-1);

  const overlays = useMemo<Overlays>(
    () => ({
      showOverlay: <T,>(render: RenderOverlay<T>, { isDismissible } = { isDismissible: true }) =>
        new Promise<T | null>((resolve) => {
          const id = nextIdRef.current++;
          function close(value: T | null): void {
            dismissHandlersRef.current.delete(dismiss);
            setEntries((current) => current.filter((entry) => entry.id !== id));
            resolve(value);
          }
          function dismiss(): void {
            if (isDismissible) close(null);
          }
          dismissHandlersRef.current.add(dismiss);
          const newEntry = { id, content: render(close), dismiss };
          Keyboard.dismiss();
          setEntries((current) => [...current, newEntry]);
        }),
      dismissOverlays: () => dismissHandlersRef.current.forEach((dismiss) => dismiss()),
    }),
    [],
  );

  useEffect(() => {
    if (topEntry === undefined || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      topEntry.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [topEntry]);

  return (
    <OverlaysProvider value={overlays}>
      <FlexColumn collapsable={false} aria-hidden={topEntry !== undefined}>
        {children}
      </FlexColumn>
      {entries.map((entry) => (
        <AbsoluteFill
          key={entry.id}
          aria-hidden={entry !== topEntry}
          onAccessibilityEscape={entry.dismiss}
        >
          {entry.content}
        </AbsoluteFill>
      ))}
    </OverlaysProvider>
  );
}
