import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupLabel, Screen, SegmentedControl } from '../../components/common';
import { PageThemeCard } from '../../components/settings/PageThemeCard';
import { pageThemes, type PageThemeName } from '../../constants/pageThemes';
import { spacing } from '../../constants/theme';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useAppearance, type Appearance } from '../../hooks/settings/useAppearance';
import { useSettings } from '../../hooks/settings/useSettings';
import { updateSettings } from '../../services/settings/accountSettings';

const appearanceOptions: { value: Appearance; label: string }[] = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const themeNames = Object.keys(pageThemes) as PageThemeName[];

export function AppearanceScreen(): ReactElement {
  const appearance = useAppearance();
  const settings = useSettings();
  const runOperation = useRunOperation();

  return (
    <Screen title="Theme">
      <View style={styles.group}>
        <GroupLabel>Appearance on this device</GroupLabel>
        <SegmentedControl options={appearanceOptions} value={appearance.value} onChange={appearance.setValue} />
      </View>
      <View style={styles.group}>
        <GroupLabel>Page typography</GroupLabel>
        {themeNames.map(theme => (
          <PageThemeCard
            key={theme}
            theme={pageThemes[theme]}
            isSelected={theme === settings.theme}
            onPress={() => runOperation(workspace => updateSettings(workspace, { theme }))}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
