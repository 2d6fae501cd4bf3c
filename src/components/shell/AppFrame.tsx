import type { ReactElement, ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import { ToastHost } from '../common';

/** Applies the side insets of a landscape phone. Screens apply the top and bottom insets. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaView edges={['left', 'right']} style={useStyles().frame}>
      {children}
      <ToastHost />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
