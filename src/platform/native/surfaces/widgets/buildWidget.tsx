import type { ComponentType, ReactElement } from 'react';
import { colorSchemes, type ColorSchemeName } from '../../../../constants/theme';
import type { WidgetSnapshot } from '../../../../domain/surfaces/widgetSnapshot';
import { CaptureWidget } from './CaptureWidget';
import { StatusWidget } from './StatusWidget';
import { TodayWidget } from './TodayWidget';
import type { WidgetColors, WidgetProps } from './widgetParts';

/** Each key is the name of a class in Widgets.kt. */
const widgets: Record<string, ComponentType<WidgetProps>> = { TodayWidget, CaptureWidget, StatusWidget };

export const widgetNames = Object.keys(widgets);

export function buildWidget(
  widgetName: string,
  snapshot: WidgetSnapshot | null,
  nowMs: number,
): Record<ColorSchemeName, ReactElement> {
  const Widget = widgets[widgetName];
  if (!Widget) throw new Error(`No widget has widgetName ${widgetName}`);
  const renderScheme = (scheme: ColorSchemeName): ReactElement => (
    <Widget snapshot={snapshot} nowMs={nowMs} colors={colorSchemes[scheme] as WidgetColors} />
  );
  return { light: renderScheme('light'), dark: renderScheme('dark') };
}
