import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { IconName } from '../../constants/icons';
import { MOTION_DURATION_MS, radius, shadows, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { getVisibleToast, type ToastAction } from '../../hooks/core/toasts';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ToastParams = ToastConfigParams<{ action?: ToastAction }>;

function ToastCard({ icon, params }: { icon: IconName; params: ToastParams }): ReactElement | null {
  const styles = useStyles();
  const { action } = params.props;
  const visibleMessage = params.isVisible ? params.text1 : undefined;

  // VoiceOver and TalkBack do not read an element when it appears, whatever its role.
  useEffect(() => {
    if (visibleMessage) AccessibilityInfo.announceForAccessibility(visibleMessage);
  }, [visibleMessage]);

  if (!params.text1) return null;
  return (
    <View aria-hidden={!params.isVisible} style={styles.card}>
      <Icon name={icon} size={20} color="surface" />
      <AppText role="alert" variant="secondaryStrong" color="surface" style={styles.message}>
        {params.text1}
      </AppText>
      {action && params.isVisible && (
        <Touchable
          onPress={() => {
            params.hide();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="button" color="primaryTint">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const SLIDE_ANIMATION = { type: 'timing', duration: MOTION_DURATION_MS } as const;

const toastConfig: ToastConfig = {
  info: (params: ToastParams) => <ToastCard icon="information-outline" params={params} />,
  success: (params: ToastParams) => <ToastCard icon="check-circle-outline" params={params} />,
  error: (params: ToastParams) => <ToastCard icon="alert-circle-outline" params={params} />,
};

/** Shows toasts below the header's buttons. A modal covers the app's host, so each modal mounts its own. */
export function ToastHost(): ReactElement {
  // A toast that this host is showing moves to the host beneath it, so that closing a sheet does not remove an Undo.
  useEffect(() => {
    const earlierToast = getVisibleToast();
    return () => {
      const toast = getVisibleToast();
      if (toast && toast !== earlierToast) Toast.show(toast);
    };
  }, []);

  // The area clips a toast as it slides in. Otherwise it would cross the header and take a tap meant for a button there.
  return (
    <View style={[useStyles().area, { top: useSafeAreaInsets().top + sizes.header }]}>
      <Toast config={toastConfig} topOffset={0} animationConfig={SLIDE_ANIMATION} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  area: { position: 'absolute', left: 0, right: 0, bottom: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  card: {
    width: '92%',
    maxWidth: sizes.formColumn,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
}));
