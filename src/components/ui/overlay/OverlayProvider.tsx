import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useRequiredContext } from '../../../hooks/useRequiredContext';
import { FADE_DURATION_MS } from '../../../theme';

type OverlayEntry = { id: number; element: ReactElement; isClosing: boolean };
type OverlayControls = { isClosing: boolean; closeOverlay: () => void };

const OpenOverlayContext = createContext<((element: ReactElement) => void) | null>(null);
const OverlayControlsContext = createContext<OverlayControls | null>(null);
const HasOverlayContext = createContext(false);

/** Returns a function that shows a sheet or dialog. The element's props are fixed at that call. */
export function useOpenOverlay(): (element: ReactElement) => void {
  return useRequiredContext(OpenOverlayContext, 'OpenOverlayContext');
}

/** Returns the controls of the enclosing overlay. */
export function useOverlay(): OverlayControls {
  return useRequiredContext(OverlayControlsContext, 'OverlayControlsContext');
}

export function useHasOverlay(): boolean {
  return useContext(HasOverlayContext);
}

type LayerProps = {
  entry: OverlayEntry;
  isTop: boolean;
  onClose: (id: number) => void;
  onRemove: (id: number) => void;
};

function OverlayLayer({
  entry: { id, element, isClosing },
  isTop,
  onClose,
  onRemove,
}: LayerProps): ReactNode {
  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => onRemove(id), FADE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, isClosing, onRemove]);

  return (
    // A closing layer absorbs touches, so the second tap of a double tap reaches nothing.
    <View
      aria-hidden={!isTop}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isClosing && styles.closing]}
    >
      <OverlayControlsContext value={{ isClosing, closeOverlay: () => onClose(id) }}>
        {element}
      </OverlayControlsContext>
    </View>
  );
}

type Props = {
  children: ReactNode;
  /** Rendered above every overlay. */
  foreground?: ReactNode;
};

/**
 * Stacks sheets and dialogs above `children`, in the same window. Native modals are avoided because
 * iOS cannot present one, or the share sheet, while another is closing.
 */
export function OverlayProvider({ children, foreground }: Props): ReactNode {
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const lastId = useRef(0);
  const topEntry = entries.findLast((entry) => !entry.isClosing);

  function openOverlay(element: ReactElement): void {
    Keyboard.dismiss();
    lastId.current += 1;
    const id = lastId.current;
    setEntries((current) => {
      const isDoubleTap = current.some(
        (entry) => !entry.isClosing && entry.element.type === element.type,
      );
      return isDoubleTap ? current : [...current, { id, element, isClosing: false }];
    });
  }

  function closeOverlay(id: number): void {
    Keyboard.dismiss();
    setEntries((current) =>
      current.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
    );
  }

  function removeOverlay(id: number): void {
    setEntries((current) => current.filter((entry) => entry.id !== id));
  }

  return (
    <OpenOverlayContext value={openOverlay}>
      <HasOverlayContext value={topEntry !== undefined}>
        <View aria-hidden={topEntry !== undefined} collapsable={false} style={styles.content}>
          {children}
        </View>
        {entries.map((entry) => (
          <OverlayLayer
            key={entry.id}
            entry={entry}
            isTop={entry === topEntry}
            onClose={closeOverlay}
            onRemove={removeOverlay}
          />
        ))}
        {foreground}
      </HasOverlayContext>
    </OpenOverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  closing: { pointerEvents: 'box-only' },
});
