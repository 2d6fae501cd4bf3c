import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { getHostName } from '../../domain/text/getHostName';
import { useOpenUrl } from '../../hooks/core/useOpenUrl';
import type { Evidence } from '../../services/research/groundClaim';
import { AppText, Badge, Card, Checkbox, IconButton, Touchable } from '../common';

interface EvidenceCardProps {
  evidence: Evidence;
  isChosen: boolean;
  onToggle(): void;
}

const stanceBadges = {
  supports: { label: 'Supports', tone: 'green', icon: 'check' },
  disputes: { label: 'Disputes', tone: 'rose', icon: 'close' },
} as const;

export function EvidenceCard({ evidence, isChosen, onToggle }: EvidenceCardProps): ReactElement {
  const { url, title, passage, stance } = evidence;
  const styles = useStyles();
  const openUrl = useOpenUrl();

  return (
    <Card isPadded={false} style={[styles.card, isChosen && styles.chosen]}>
      <Checkbox label={`Cite ${title}`} isChecked={isChosen} onChange={onToggle} />
      <View style={styles.fill}>
        <View style={styles.header}>
          <View>
            <Badge {...stanceBadges[stance]} />
          </View>
          <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.fill}>
            {getHostName(url)}
          </AppText>
          <IconButton
            icon="open-in-new"
            size={18}
            color="textSecondary"
            label={`Open ${title}`}
            onPress={() => openUrl(url)}
          />
        </View>
        <Touchable onPress={() => onToggle()} style={styles.texts}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            “{passage}”
          </AppText>
        </Touchable>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: spacing.xs },
  chosen: { borderColor: colors.primary },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { gap: spacing.xs, paddingRight: spacing.md, paddingBottom: spacing.md },
}));
