import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, shadows, spacing } from '../../../constants/theme';
import { createThemedStyles } from '../../../context/ThemeContext';
import { getCellValue, isCellFilled } from '../../../domain/databases/buildRow';
import type { DatabaseRow, PropertyDefinition } from '../../../domain/databases/databaseTypes';
import { hasOptions } from '../../../domain/databases/properties';
import { formatCellLabel } from '../../../domain/databases/values/formatCell';
import { getPageTitle } from '../../../domain/pages/pageText';
import { AppText, Icon } from '../../common';
import { CellContent, type CellContentProps } from '../cells/CellContent';
import { propertyTypeIcons } from '../databaseIcons';

export interface BoardCardProps {
  row: DatabaseRow;
  properties: readonly PropertyDefinition[];
  today: string;
}

/** A card has no column headers, so a checkbox or a number carries its property's name. */
function getDetailLabel({ property, value, today }: CellContentProps): string {
  if (property.type === 'checkbox') return property.name;
  const label = formatCellLabel(value, property, today);
  return property.type === 'number' ? `${property.name} ${label}` : label;
}

function CardDetail(props: CellContentProps): ReactElement {
  const styles = useStyles();
  if (hasOptions(props.property.type)) return <CellContent {...props} wraps />;
  return (
    <View style={styles.detail}>
      <Icon name={propertyTypeIcons[props.property.type]} size={15} />
      <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.detailLabel}>
        {getDetailLabel(props)}
      </AppText>
    </View>
  );
}

export function BoardCard({ row, properties, today }: BoardCardProps): ReactElement {
  const styles = useStyles();
  const filledProperties = properties.filter(property => isCellFilled(getCellValue(row, property.id)));
  return (
    <View style={styles.card}>
      <AppText variant="secondaryStrong" numberOfLines={3} style={styles.title}>
        {getPageTitle(row)}
      </AppText>
      {filledProperties.length > 0 && (
        <View style={styles.details}>
          {filledProperties.map(property => (
            <CardDetail key={property.id} property={property} value={getCellValue(row, property.id)} today={today} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  title: { marginRight: spacing.xl },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 6 },
  detail: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  detailLabel: { flexShrink: 1 },
}));
