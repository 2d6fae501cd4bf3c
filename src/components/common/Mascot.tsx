import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { mascotArtwork } from '../../constants/mascotArtwork';
import { getMascotFills, type MascotChoice } from '../../constants/mascots';
import { radius } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useSettings } from '../../hooks/settings/useSettings';

interface MascotProps {
  mascot: MascotChoice;
  size: number;
  /** Draws the mascot inside a tinted circle whose diameter is `size`. */
  hasBackdrop?: boolean;
}

const BACKDROP_ARTWORK_SCALE = 0.72;

export function Mascot({ mascot, size, hasBackdrop }: MascotProps): ReactElement {
  const styles = useStyles();
  const artworkSize = hasBackdrop ? size * BACKDROP_ARTWORK_SCALE : size;
  const xml = `<svg viewBox="0 0 120 120">${mascotArtwork[mascot.species](getMascotFills(mascot))}</svg>`;
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }, hasBackdrop && styles.backdrop]}>
      <SvgXml xml={xml} width={artworkSize} height={artworkSize} />
    </View>
  );
}

/** The mascot that the signed-in user chose. */
export function AccountMascot(props: Omit<MascotProps, 'mascot'>): ReactElement {
  return <Mascot {...props} mascot={useSettings().mascot} />;
}

const useStyles = createThemedStyles(colors => ({
  frame: { alignItems: 'center', justifyContent: 'center' },
  backdrop: { borderRadius: radius.round, backgroundColor: colors.primaryTint },
}));
