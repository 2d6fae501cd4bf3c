import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { usePlatform } from '../../context/ServicesContext';
import { useObservable } from '../../hooks/core/useObservable';
import { Badge } from '../common';

/** Shows which of the two conditions of an overnight job this device meets. */
export function OvernightConditions(): ReactElement {
  const { network, power } = usePlatform();
  const isWifi = useObservable(network, state => state.isWifi);
  const isPluggedIn = useObservable(power, state => state.isPluggedIn);
  return (
    <View style={styles.badges}>
      {isWifi ? (
        <Badge tone="green" icon="wifi" label="On Wi-Fi" />
      ) : (
        <Badge tone="amber" icon="wifi-off" label="No Wi-Fi" />
      )}
      {isPluggedIn ? (
        <Badge tone="green" icon="power-plug-outline" label="Charging" />
      ) : (
        <Badge tone="amber" icon="power-plug-off-outline" label="Not charging" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
