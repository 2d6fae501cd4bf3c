import { union, xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import type { FootnoteBody } from '../../domain/blocks/blockDrafts';
import { buildSourceFootnote } from '../../domain/research/webSources';
import { formatCount } from '../../domain/text/formatCount';
import { useAiSource } from '../../hooks/ai/useAiSource';
import { useGrounding, type Grounding } from '../../hooks/research/useGrounding';
import { AiErrorBanner } from '../ai/AiErrorBanner';
import { SearchSuggestions } from '../ai/SearchSuggestions';
import { openAiSettings, SetUpAiState } from '../ai/SetUpAi';
import { AppText, Button, ListGroup, ListRow, ListSkeleton, Sheet, useSheet } from '../common';
import { StepStatusIcon } from '../jobs/StepsCard';
import { CheckLinkForm } from './CheckLinkForm';
import { EvidenceCard } from './EvidenceCard';
import { NoSearchBanner } from './NoSearchBanner';

interface GroundSheetProps {
  claim: string;
  onAddFootnotes(footnotes: FootnoteBody[]): void;
  onClose(): void;
}

function GroundingStatus({ grounding }: { grounding: Grounding }): ReactElement | null {
  const { evidence, isSearching, isSearchUnavailable, sourceCount, pendingCount, unreadableCount, error } = grounding;
  if (isSearching || pendingCount > 0) {
    const title = isSearching ? 'Searching the web' : `Reading ${formatCount(pendingCount, 'page')}`;
    return (
      <>
        <ListGroup>
          <ListRow leading={<StepStatusIcon status="running" />} title={title} />
        </ListGroup>
        {evidence.length === 0 && <ListSkeleton rowCount={3} />}
      </>
    );
  }
  if (error) return <AiErrorBanner error={error} onRetry={grounding.retryFailures} />;
  if (isSearchUnavailable && sourceCount === 0) return <NoSearchBanner />;

  const summary = `Checked ${formatCount(sourceCount, 'page')}${unreadableCount > 0 ? `; ${unreadableCount} couldn’t be read` : ''}.`;
  return evidence.length > 0 ? (
    <AppText isCentered variant="caption" color="textSecondary">
      {summary}
    </AppText>
  ) : (
    <ListGroup>
      <ListRow
        icon="magnify-close"
        tone="neutral"
        title="No sources found"
        subtitle={sourceCount > 0 ? summary : 'Try a more specific claim, or paste a link.'}
      />
    </ListGroup>
  );
}

/** Finds web pages that support or dispute `claim`, and cites the chosen ones. */
export function GroundSheet({ claim, onAddFootnotes, onClose }: GroundSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const { isLoaded, isConfigured } = useAiSource();
  const [pastedUrls, setPastedUrls] = useState<string[]>([]);
  const [chosenUrls, setChosenUrls] = useState<string[]>([]);
  const grounding = useGrounding(claim, pastedUrls, isConfigured);
  const footnotes = grounding.evidence.filter(({ url }) => chosenUrls.includes(url)).map(buildSourceFootnote);

  if (isLoaded && !isConfigured) {
    return (
      <Sheet sheet={sheet} title="Ground this">
        <SetUpAiState
          message="It finds sources that support or dispute the text you select."
          onSetUp={() => sheet.close(openAiSettings)}
        />
      </Sheet>
    );
  }
  const addButton = (
    <Button
      label={footnotes.length > 0 ? `Add ${formatCount(footnotes.length, 'footnote')}` : 'Choose sources to cite'}
      disabled={footnotes.length === 0}
      onPress={() => sheet.close(() => onAddFootnotes(footnotes))}
    />
  );
  return (
    <Sheet isTall sheet={sheet} title="Ground this" footer={grounding.evidence.length > 0 && addButton}>
      <AppText variant="secondary" color="textSecondary" numberOfLines={3}>
        “{claim}”
      </AppText>
      {grounding.evidence.map(evidence => (
        <EvidenceCard
          key={evidence.url}
          evidence={evidence}
          isChosen={chosenUrls.includes(evidence.url)}
          onToggle={() => setChosenUrls(urls => xor(urls, [evidence.url]))}
        />
      ))}
      <GroundingStatus grounding={grounding} />
      <SearchSuggestions html={grounding.suggestionsHtml} />
      <CheckLinkForm onSubmit={urls => setPastedUrls(union(pastedUrls, urls))} />
    </Sheet>
  );
}
