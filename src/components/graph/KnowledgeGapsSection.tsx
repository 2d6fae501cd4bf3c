import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { getPageTitle } from '../../domain/pages/pageText';
import { formatCount } from '../../domain/text/formatCount';
import { useKnowledgeGaps } from '../../hooks/graph/useGraphQueries';
import { openPage, openScreen } from '../../navigation/navigator';
import type { KnowledgeGaps, LinkSuggestion } from '../../services/graph/readKnowledgeGaps';
import type { MentionedTitle } from '../../storage/graph/gapRepository';
import { Button, ListGroup, ListRow, QueryBoundary, SectionHeader } from '../common';
import { PageIconTile } from '../pages/PageIconTile';
import { PagePickerSheet } from '../pages/PagePickerSheet';
import { IndexingBanner } from '../search/IndexingBanner';
import { GapGroup } from './GapGroup';
import { useGapActions } from './useGapActions';

interface KnowledgeGapsSectionProps {
  /** Writes a page about `concept`. Without it, a concept's action creates an empty page. */
  onSynthesize?(concept: string): void;
}

function renderAction(label: string, onPress: () => void): ReactElement {
  return <Button label={label} variant="plain" isCompact onPress={onPress} />;
}

export function KnowledgeGapsSection({ onSynthesize }: KnowledgeGapsSectionProps): ReactElement {
  const gapsQuery = useKnowledgeGaps();
  const { createPage, linkPages } = useGapActions(() => gapsQuery.refetch());
  const [linkingPageId, setLinkingPageId] = useState<string | null>(null);

  function renderConcept({ title, pageCount }: MentionedTitle): ReactElement {
    return (
      <ListRow
        key={title}
        icon="lightbulb-outline"
        tone="amber"
        title={title}
        subtitle={`Mentioned on ${formatCount(pageCount, 'page')}`}
        onPress={() => openScreen('Search', { query: title })}
        control={renderAction(onSynthesize ? 'Write' : 'Create', () => (onSynthesize ?? createPage)(title))}
      />
    );
  }

  function renderMissingTarget({ title, pageCount }: MentionedTitle): ReactElement {
    return (
      <ListRow
        key={title}
        icon="link-variant-off"
        tone="rose"
        title={title}
        subtitle={`Linked from ${formatCount(pageCount, 'page')}`}
        onPress={() => openScreen('Search', { query: title })}
        control={renderAction('Create', () => createPage(title))}
      />
    );
  }

  function renderSuggestion({ page, similarPage }: LinkSuggestion): ReactElement {
    return (
      <ListRow
        key={`${page.id} ${similarPage?.id}`}
        leading={<PageIconTile page={page} />}
        title={getPageTitle(page)}
        subtitle={similarPage ? `Similar to ${getPageTitle(similarPage)}` : page.path}
        onPress={() => openPage(page.id)}
        control={
          similarPage
            ? renderAction('Link', () => linkPages(page.id, similarPage))
            : renderAction('Link to…', () => setLinkingPageId(page.id))
        }
      />
    );
  }

  function renderGaps(gaps: KnowledgeGaps): ReactElement {
    if (Object.values(gaps).flat().length === 0) {
      return (
        <ListGroup>
          <ListRow
            icon="check-circle-outline"
            tone="green"
            title="No gaps found"
            subtitle="As you write, missing pages and links show up here."
          />
        </ListGroup>
      );
    }
    return (
      <>
        <GapGroup label="Often mentioned, no page yet">{gaps.concepts.map(renderConcept)}</GapGroup>
        <GapGroup label="Links to missing pages">{gaps.missingTargets.map(renderMissingTarget)}</GapGroup>
        <GapGroup label="Similar but not linked">{gaps.unlinkedPairs.map(renderSuggestion)}</GapGroup>
        <GapGroup label="Pages without links">{gaps.isolatedPages.map(renderSuggestion)}</GapGroup>
      </>
    );
  }

  return (
    <View>
      <SectionHeader title="Knowledge gaps" />
      <View style={styles.groups}>
        <IndexingBanner stage="extraction" />
        <QueryBoundary query={gapsQuery}>{renderGaps}</QueryBoundary>
      </View>
      {linkingPageId && (
        <PagePickerSheet
          title="Link to"
          excludedPageId={linkingPageId}
          onSelect={page => linkPages(linkingPageId, page)}
          onClose={() => setLinkingPageId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.lg },
});
