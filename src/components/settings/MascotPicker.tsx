import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getMascotPalettes, mascotLabels, mascotSpecies, type MascotChoice } from '../../constants/mascots';
import { radius, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText, Mascot, Touchable } from '../common';

interface MascotPickerProps {
  mascot: MascotChoice;
  onChange(mascot: MascotChoice): void;
}

export function MascotPicker({ mascot, onChange }: MascotPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.picker}>
      <Mascot mascot={mascot} size={200} hasBackdrop />
      <View style={styles.texts}>
        <AppText role="heading" variant="screenTitle" isCentered>
          Pick a companion
        </AppText>
        <AppText color="textSecondary" isCentered>
          It keeps you company on Home and while long jobs run.
        </AppText>
      </View>
      <View role="radiogroup" aria-label="Animal" style={styles.row}>
        {mascotSpecies.map(species => (
          <Touchable
            key={species}
            role="radio"
            aria-checked={species === mascot.species}
            aria-label={mascotLabels[species]}
            onPress={() => onChange({ ...mascot, species })}
            style={[styles.speciesTile, species === mascot.species && styles.selectedTile]}
          >
            <Mascot mascot={{ species, palette: 'classic' }} size={46} />
          </Touchable>
        ))}
      </View>
      <View role="radiogroup" aria-label="Colour" style={styles.row}>
        {getMascotPalettes(mascot.species).map(({ id, label, body }) => (
          <Touchable
            key={id}
            role="radio"
            aria-checked={id === mascot.palette}
            aria-label={label}
            onPress={() => onChange({ ...mascot, palette: id })}
            style={[styles.swatchRing, id === mascot.palette && styles.selectedRing]}
          >
            <View style={[styles.swatch, { backgroundColor: body }]} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  picker: { alignItems: 'center', gap: spacing.xl, paddingTop: spacing.xl },
  texts: { maxWidth: 300, gap: spacing.sm },
  row: { width: '100%', flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  speciesTile: {
    flex: 1,
    maxWidth: 72,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryTint },
  swatchRing: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.primary },
  swatch: { flex: 1, borderRadius: radius.round },
}));
