import { useState, type ReactElement } from 'react';
import { useAiSource } from '../../hooks/ai/useAiSource';
import { useIsConnected } from '../../hooks/core/useIsConnected';
import { useProviderEmbeddings } from '../../hooks/search/useSearchSettings';
import { AiErrorBanner } from '../ai/AiErrorBanner';
import { ConfirmSheet, ListGroup, ListRow, Toggle } from '../common';
import { ProgressRow } from './ProgressRow';

const TOGGLE_LABEL = 'Sharper search by meaning';

export function ProviderEmbeddingsGroup(): ReactElement {
  const { label, capabilities } = useAiSource();
  const { fraction, error, setEnabled, retryEmbedding } = useProviderEmbeddings();
  const isConnected = useIsConnected();
  const [isConfirming, setIsConfirming] = useState(false);
  const progressTitle = isConnected ? `Sending pages to ${label}` : 'Waiting for a connection';

  return (
    <>
      <ListGroup footnote="Your provider’s embeddings are more precise and cover more languages. The text of every page, and what you search for, is sent to it.">
        <ListRow
          icon="cloud-search-outline"
          tone="violet"
          title={TOGGLE_LABEL}
          subtitle={capabilities.embeddings ? `Uses ${label}` : 'Needs a provider such as OpenAI'}
          control={
            <Toggle
              label={TOGGLE_LABEL}
              isOn={fraction !== null}
              disabled={!capabilities.embeddings}
              onChange={isOn => (isOn ? setIsConfirming(true) : setEnabled(false))}
            />
          }
        />
        {fraction === 1 && <ListRow icon="check-circle-outline" tone="green" title="Every page is ready" />}
        {fraction !== null && fraction < 1 && (
          <ProgressRow title={error ? 'Paused' : progressTitle} fraction={fraction} />
        )}
      </ListGroup>
      {error !== null && <AiErrorBanner error={error} onRetry={retryEmbedding} />}
      {isConfirming && (
        <ConfirmSheet
          title={`Send every page to ${label}?`}
          message="Sheaf sends all your pages now, and each change from then on. Your provider may charge for this."
          confirmLabel="Send my pages"
          onConfirm={() => setEnabled(true)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
