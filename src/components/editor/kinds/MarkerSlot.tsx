import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Centres a 44-point control on the block's marker without making the line taller. */
export function MarkerSlot({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.slot}>{children}</View>;
}

const styles = StyleSheet.create({
  slot: { margin: -11 },
});
