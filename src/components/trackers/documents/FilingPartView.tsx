import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { FilingPart } from '../../../domain/trackers/filingText';
import { AppText } from '../../common';
import { FilingTable } from './FilingTable';

export function FilingPartView({ part }: { part: FilingPart }): ReactElement {
  if (part.kind === 'table') return <FilingTable rows={part.rows} />;
  return (
    <AppText selectable variant={part.kind === 'subheading' ? 'button' : 'body'} style={styles.paragraph}>
      {part.text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  paragraph: { lineHeight: 25, paddingVertical: 6 },
});
