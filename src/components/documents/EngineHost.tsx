import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../context/ServicesContext';
import { useObservable } from '../../hooks/core/useObservable';
import type { Observable } from '../../platform/device';
import type { EngineSession } from '../../services/documents/EngineConnection';

interface EngineHostProps {
  engine: { session: Observable<EngineSession | null>; stop(): void };
  label: string;
  isHidden?: boolean;
}

/** Renders the WebView of an `EngineConnection`, and stops the engine when it unmounts. */
export function EngineHost({ engine, label, isHidden }: EngineHostProps): ReactElement {
  const { EngineView } = usePlatform();
  const session = useObservable(engine.session, state => state);
  useEffect(() => () => engine.stop(), [engine]);

  return (
    <View aria-hidden={isHidden} style={isHidden ? styles.hidden : styles.visible}>
      {session && <EngineView key={session.id} {...session.viewProps} accessibilityLabel={label} />}
    </View>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  // iOS suspends a WebView that is not in the window, so a hidden one keeps a size.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden', pointerEvents: 'none' },
});
