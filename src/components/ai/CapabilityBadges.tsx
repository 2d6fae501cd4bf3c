import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AiCapabilities } from '../../agent/AiClient';
import { spacing } from '../../constants/theme';
import { Badge } from '../common';

export type SourceCapabilities = AiCapabilities & { text: boolean };

const capabilityLabels: [keyof SourceCapabilities, string][] = [
  ['text', 'Text'],
  ['embeddings', 'Search by meaning'],
  ['transcription', 'Speech'],
  ['webSearch', 'Web search'],
];

/** Lists what a source can do. */
export function CapabilityBadges({ capabilities }: { capabilities: SourceCapabilities }): ReactElement {
  return (
    <View style={styles.badges}>
      {capabilityLabels.map(([name, label]) => capabilities[name] && <Badge key={name} tone="neutral" label={label} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
