import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { getPageTitle } from '../../domain/pages/pageText';
import { usePage } from '../../hooks/pages/usePageQueries';
import { openPage } from '../../navigation/navigator';
import { Badge, Card, Divider, Touchable } from '../common';
import { CardSide } from './CardSide';

interface CardViewProps {
  front: string;
  /** Absent while the answer is hidden. */
  back?: string;
  sourcePageId?: string | null;
  /** Receives the answer's offset from the top of the card. */
  onAnswerLayout?(offset: number): void;
}

function SourcePageLink({ pageId }: { pageId: string }): ReactElement | null {
  const page = usePage(pageId).data;
  if (!page) return null;
  return (
    <Touchable aria-label={`Open ${getPageTitle(page)}`} onPress={() => openPage(pageId)} style={styles.source}>
      <Badge tone="neutral" icon="file-document-outline" label={getPageTitle(page)} />
    </Touchable>
  );
}

export function CardView({ front, back, sourcePageId, onAnswerLayout }: CardViewProps): ReactElement {
  return (
    <Card style={styles.card}>
      <CardSide side="front" markdown={front} />
      {back !== undefined && (
        <View aria-live="polite" onLayout={event => onAnswerLayout?.(event.nativeEvent.layout.y)} style={styles.answer}>
          <Divider inset={0} />
          <CardSide side="back" markdown={back} />
          {sourcePageId ? <SourcePageLink pageId={sourcePageId} /> : null}
        </View>
      )}
    </Card>
  );
}

const SECTION_GAP = 20;

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: SECTION_GAP, padding: spacing.xl },
  answer: { gap: SECTION_GAP },
  source: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    alignSelf: 'center',
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
});
