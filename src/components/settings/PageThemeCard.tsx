import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { PageTheme } from '../../constants/pageThemes';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText, Card, Icon, Touchable } from '../common';
import { getItalicStyle } from '../markdown/getItalicStyle';

interface PageThemeCardProps {
  theme: PageTheme;
  isSelected: boolean;
  onPress(): void;
}

/** A theme's option, set in its own fonts. */
export function PageThemeCard({ theme, isSelected, onPress }: PageThemeCardProps): ReactElement {
  const styles = useStyles();
  const { label, bodyFonts, headingFonts, fontSize, lineHeight } = theme;
  return (
    <Touchable role="radio" aria-checked={isSelected} aria-label={label} onPress={onPress}>
      <Card style={[styles.card, isSelected && styles.selected]}>
        <View style={styles.titleRow}>
          <AppText variant="sheetTitle" style={{ fontFamily: headingFonts.regular }}>
            {label}
          </AppText>
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            color={isSelected ? 'primary' : 'textSecondary'}
          />
        </View>
        <AppText color="textSecondary" style={{ fontFamily: bodyFonts.regular, fontSize, lineHeight }}>
          Good notes make <Text style={{ fontFamily: bodyFonts.bold }}>old ideas</Text> easy to find and{' '}
          <Text style={getItalicStyle(bodyFonts.italic)}>new ones</Text> easy to have.
        </AppText>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.xs },
  selected: { borderColor: colors.primary },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
