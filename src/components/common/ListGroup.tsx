import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';

interface ListGroupProps {
  label?: string;
  footnote?: string;
  dividerInset?: number;
  children: ReactNode;
}

/** A card of rows with a divider between each pair. */
export function ListGroup({ label, footnote, dividerInset, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {label !== undefined && <GroupLabel>{label}</GroupLabel>}
      <Card isPadded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={dividerInset} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.inset}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

export function GroupLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" color="textSecondary" style={styles.inset}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
});
