import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { radius, shadows } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { Point } from '../../domain/documents/cropCorners';
import { Icon } from '../common';

interface CropMagnifierProps {
  uri: string;
  /** The size at which the photo is shown. */
  width: number;
  height: number;
  corner: Point;
}

const DIAMETER = 112;
const MAGNIFICATION = 3;

/** Shows the part of the photo that the finger covers. */
export function CropMagnifier({ uri, width, height, corner }: CropMagnifierProps): ReactElement {
  const styles = useStyles();
  const size = { width: width * MAGNIFICATION, height: height * MAGNIFICATION };
  const offset = { left: DIAMETER / 2 - corner.x * size.width, top: DIAMETER / 2 - corner.y * size.height };
  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.lens}>
        <Image source={{ uri }} style={[styles.photo, size, offset]} />
        <Icon name="plus" size={28} color="controlFill" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  ring: {
    position: 'absolute',
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  lens: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.black,
  },
  photo: { position: 'absolute' },
}));
