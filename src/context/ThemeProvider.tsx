import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useAppearance } from '../hooks/settings/useAppearance';
import { ColorSchemeContext } from './ThemeContext';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { value: appearance } = useAppearance();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ColorSchemeContext>
  );
}
