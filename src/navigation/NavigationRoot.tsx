import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColors, useColorSchemeName } from '../context/ThemeContext';
import { navigationRef, publishActiveRoute } from './navigator';

export function NavigationRoot({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const isDark = useColorSchemeName() === 'dark';
  const theme = useMemo<Theme>(() => {
    const { primary, background, surface, text, border, rose } = colors;
    return {
      ...DefaultTheme,
      dark: isDark,
      colors: { primary, background, card: surface, text, border, notification: rose },
    };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={publishActiveRoute}
      onStateChange={publishActiveRoute}
    >
      {children}
    </NavigationContainer>
  );
}
