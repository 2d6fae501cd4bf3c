import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { GraphNode } from '../../domain/graph/graphTypes';
import { getPageTitle } from '../../domain/pages/pageText';
import { formatCount } from '../../domain/text/formatCount';
import { useExtraction } from '../../hooks/graph/useGraphQueries';
import { openPage } from '../../navigation/navigator';
import { AppText, Badge, Button, Card, IconButton } from '../common';
import { PageIconTile } from '../pages/PageIconTile';

const CONCEPT_COUNT = 3;
/** What one line of badges holds on a small phone. */
const MAX_CONCEPTS_LENGTH = 36;

interface NodePreviewCardProps {
  node: GraphNode;
  /** Absent when the graph already shows this page's neighbourhood. */
  onFocus?(): void;
}

export function NodePreviewCard({ node, onFocus }: NodePreviewCardProps): ReactElement {
  const { topics = [], entities = [], keywords = [] } = useExtraction(node.id).data ?? {};
  const concepts = [...topics, ...entities, ...keywords]
    .slice(0, CONCEPT_COUNT)
    .filter((_, index, labels) => labels.slice(0, index + 1).join('').length <= MAX_CONCEPTS_LENGTH);
  return (
    <Card>
      <View style={styles.heading}>
        <PageIconTile page={node} size={36} />
        <View style={styles.texts}>
          <AppText role="heading" variant="button" numberOfLines={2}>
            {getPageTitle(node)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatCount(node.linkCount, 'link')} · {formatCount(node.similarCount, 'similar page')}
          </AppText>
        </View>
        {onFocus && <IconButton icon="target" label="Show only connected pages" variant="muted" onPress={onFocus} />}
      </View>
      {concepts.length > 0 && (
        <View style={styles.concepts}>
          {concepts.map(concept => (
            <Badge key={concept} label={concept} tone="neutral" />
          ))}
        </View>
      )}
      <Button label="Open page" onPress={() => openPage(node.id)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  concepts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
