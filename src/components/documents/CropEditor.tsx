import { clamp, mapValues } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BACKDROP_OPACITY, sizes } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import {
  cornerNames,
  isValidCrop,
  type CornerName,
  type CropCorners,
  type Point,
} from '../../domain/documents/cropCorners';
import { CropHandle } from './CropHandle';
import { CropMagnifier } from './CropMagnifier';

interface CropEditorProps {
  uri: string;
  aspectRatio: number;
  corners: CropCorners;
  onChange(corners: CropCorners): void;
}

const cornerLabels: Record<CornerName, string> = {
  topLeft: 'Top left corner',
  topRight: 'Top right corner',
  bottomRight: 'Bottom right corner',
  bottomLeft: 'Bottom left corner',
};

export function CropEditor({ uri, aspectRatio, corners, onChange }: CropEditorProps): ReactElement {
  const colors = useColors();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [draggedCorner, setDraggedCorner] = useState<CornerName | null>(null);

  const width = Math.min(frame.width - sizes.touchTarget, (frame.height - sizes.touchTarget) * aspectRatio);
  const height = width / aspectRatio;
  const positions = mapValues(corners, ({ x, y }) => ({ x: x * width, y: y * height }));
  const outline = `M${cornerNames.map(name => `${positions[name].x} ${positions[name].y}`).join('L')}Z`;

  function moveCorner(name: CornerName, { x, y }: Point): void {
    const movedCorners = { ...corners, [name]: { x: clamp(x / width, 0, 1), y: clamp(y / height, 0, 1) } };
    if (isValidCrop(movedCorners)) onChange(movedCorners);
  }

  return (
    <View onLayout={event => setFrame(event.nativeEvent.layout)} style={styles.frame}>
      {width > 0 && (
        <View style={styles.handleArea}>
          <View style={{ width, height }}>
            <Image source={{ uri }} style={StyleSheet.absoluteFill} />
            <View style={StyleSheet.absoluteFill}>
              <Svg width={width} height={height}>
                <Path
                  d={`M0 0H${width}V${height}H0Z${outline}`}
                  fillRule="evenodd"
                  fill={colors.black}
                  opacity={BACKDROP_OPACITY}
                />
                <Path d={outline} fill="none" stroke={colors.controlFill} strokeWidth={2.5} />
              </Svg>
            </View>
          </View>
          {cornerNames.map(name => (
            <CropHandle
              key={name}
              label={cornerLabels[name]}
              position={positions[name]}
              onMove={position => moveCorner(name, position)}
              onDragChange={isDragging => setDraggedCorner(isDragging ? name : null)}
            />
          ))}
        </View>
      )}
      {draggedCorner && <CropMagnifier uri={uri} width={width} height={height} corner={corners[draggedCorner]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // The padding centres each handle on its corner, and keeps a handle at the photo's edge inside its parent.
  handleArea: { position: 'absolute', padding: sizes.touchTarget / 2 },
});
