import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { highlightColors } from '../../constants/highlightColors';
import { radius, sizes } from '../../constants/theme';
import { Icon, Touchable } from '../common';

interface HighlightSwatchesProps {
  selectedColor?: string;
  onSelect(color: string): void;
}

export function HighlightSwatches({ selectedColor, onSelect }: HighlightSwatchesProps): ReactElement {
  return (
    <View style={styles.row}>
      {highlightColors.map(({ name, label, fill }) => (
        <Touchable
          key={name}
          role={selectedColor ? 'radio' : 'button'}
          aria-checked={selectedColor ? name === selectedColor : undefined}
          aria-label={`${label} highlight`}
          onPress={() => onSelect(name)}
          style={styles.target}
        >
          <View style={[styles.swatch, { backgroundColor: fill }]}>
            {name === selectedColor && <Icon name="check" size={18} color="black" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  target: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  swatch: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
