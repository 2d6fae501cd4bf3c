import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, sizes } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { Screen, type ScreenProps } from '../common';

interface OnboardingScreenProps extends ScreenProps {
  /** The position in a new account's three steps, from 1. Without it, no progress is shown. */
  stepNumber?: number;
}

const STEP_COUNT = 3;

export function OnboardingScreen({ stepNumber, ...screenProps }: OnboardingScreenProps): ReactElement {
  const styles = useStyles();
  const spacer = <View style={styles.spacer} />;
  const progress = stepNumber !== undefined && (
    <View accessible role="progressbar" aria-label={`Step ${stepNumber} of ${STEP_COUNT}`} style={styles.steps}>
      {range(STEP_COUNT).map(index => (
        <View key={index} style={[styles.step, index < stepNumber && styles.reachedStep]} />
      ))}
    </View>
  );
  return (
    <Screen
      {...screenProps}
      maxWidth={sizes.formColumn}
      center={progress}
      leading={screenProps.leading === null ? spacer : screenProps.leading}
      actions={spacer}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  spacer: { width: sizes.touchTarget },
  steps: { width: '100%', maxWidth: 300, alignSelf: 'center', flexDirection: 'row', gap: 6 },
  step: { flex: 1, height: 5, borderRadius: radius.round, backgroundColor: colors.border },
  reachedStep: { backgroundColor: colors.primary },
}));
