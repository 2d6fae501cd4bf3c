import type { ReactElement } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';
import { sizes, spacing } from '../../../../constants/theme';
import { buildAppUrl } from '../../../../domain/surfaces/appLinks';
import { getFrameStyle, getLinkProps, WidgetIcon, WidgetText, type WidgetProps } from './widgetParts';

export function CaptureWidget({ colors }: WidgetProps): ReactElement {
  return (
    <FlexWidget style={{ ...getFrameStyle(colors), ...styles.bar }}>
      <FlexWidget {...getLinkProps(buildAppUrl({ type: 'capture' }), 'Capture a thought')} style={styles.field}>
        <WidgetIcon name="inbox-arrow-down-outline" color={colors.primary} />
        <WidgetText text="Capture a thought" variant="body" color={colors.textSecondary} />
      </FlexWidget>
      <FlexWidget
        {...getLinkProps(buildAppUrl({ type: 'record' }), 'Record a voice note')}
        style={{ ...styles.button, backgroundColor: colors.primary }}
      >
        <WidgetIcon name="microphone-outline" color={colors.onPrimary} />
      </FlexWidget>
    </FlexWidget>
  );
}

const styles = {
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.sm },
  field: { flex: 1, height: 'match_parent', flexDirection: 'row', alignItems: 'center', flexGap: spacing.md },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
} satisfies Record<string, FlexWidgetStyle>;
