import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactElement } from 'react';
import {
  IconWidget,
  TextWidget,
  type ClickActionProps,
  type FlexWidgetStyle,
  type HexColor,
} from 'react-native-android-widget';
import type { IconName } from '../../../../constants/icons';
import { radius, typography, type ColorName } from '../../../../constants/theme';
import type { WidgetSnapshot } from '../../../../domain/surfaces/widgetSnapshot';

// react-native-android-widget calls components as plain functions, so they use no hooks, context or fragments.

export type WidgetColors = Record<ColorName, HexColor>;

export interface WidgetProps {
  snapshot: WidgetSnapshot | null;
  colors: WidgetColors;
  nowMs: number;
}

export function getFrameStyle(colors: WidgetColors): FlexWidgetStyle {
  return { width: 'match_parent', height: 'match_parent', borderRadius: radius.sheet, backgroundColor: colors.surface };
}

export function getLinkProps(url: string, accessibilityLabel: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: url }, accessibilityLabel };
}

interface WidgetTextProps {
  text: string;
  variant: keyof typeof typography;
  color: HexColor;
  lineCount?: number;
}

export function WidgetText({ text, variant, color, lineCount = 1 }: WidgetTextProps): ReactElement {
  const { fontFamily, fontSize } = typography[variant];
  return <TextWidget text={text} maxLines={lineCount} truncate="END" style={{ fontFamily, fontSize, color }} />;
}

export function WidgetIcon({ name, color }: { name: IconName; color: HexColor }): ReactElement {
  return (
    <IconWidget font="MaterialDesignIcons" icon={String.fromCodePoint(glyphMap[name])} size={24} style={{ color }} />
  );
}
