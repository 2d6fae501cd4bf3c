import type { ReactElement } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';
import type { IconName } from '../../../../constants/icons';
import { spacing } from '../../../../constants/theme';
import { buildAppUrl } from '../../../../domain/surfaces/appLinks';
import type { LiveStatus } from '../../../../domain/surfaces/liveStatus';
import { findVisibleStatus, formatStatusFigure } from '../../../../domain/surfaces/widgetSnapshot';
import {
  getFrameStyle,
  getLinkProps,
  WidgetIcon,
  WidgetText,
  type WidgetColors,
  type WidgetProps,
} from './widgetParts';

const statusIcons: Record<LiveStatus['kind'], IconName> = {
  recording: 'microphone-outline',
  timer: 'timer-outline',
  job: 'creation-outline',
};

function ProgressTrack({ progress, colors }: { progress: number; colors: WidgetColors }): ReactElement {
  const percent = Math.round(progress * 100);
  return (
    <FlexWidget style={{ ...styles.bar, ...styles.track, backgroundColor: colors.surfaceMuted }}>
      <FlexWidget style={{ ...styles.bar, flex: percent, backgroundColor: colors.primary }} />
      <FlexWidget style={{ flex: 100 - percent }} />
    </FlexWidget>
  );
}

export function StatusWidget({ snapshot, colors, nowMs }: WidgetProps): ReactElement {
  const status = snapshot && findVisibleStatus(snapshot, nowMs);
  const headline = status ? formatStatusFigure(status) : 'Focus';
  const caption = status?.title ?? 'Start a session';

  return (
    <FlexWidget
      {...getLinkProps(status?.url ?? buildAppUrl({ type: 'focus' }), `${caption}, ${headline}`)}
      style={{ ...getFrameStyle(colors), ...styles.content }}
    >
      <WidgetIcon name={statusIcons[status?.kind ?? 'timer']} color={colors.primary} />
      <WidgetText text={headline} variant="sheetTitle" color={colors.text} />
      <WidgetText text={caption} variant="label" color={colors.textSecondary} lineCount={2} />
      {status?.progress !== undefined && <ProgressTrack progress={status.progress} colors={colors} />}
    </FlexWidget>
  );
}

const styles = {
  content: { padding: spacing.md, justifyContent: 'center', flexGap: spacing.xs },
  track: { width: 'match_parent', flexDirection: 'row' },
  bar: { height: 6, borderRadius: 3 },
} satisfies Record<string, FlexWidgetStyle>;
