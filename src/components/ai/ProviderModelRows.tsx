import { useState, type ReactElement } from 'react';
import { applyDefaultModels, getModelLimits, getProviderCapabilities } from '../../agent/providers/providers';
import type { ModelKind, ProviderModel } from '../../agent/providers/WireFormat';
import type { ProviderId } from '../../domain/ai/aiSettings';
import { formatCount } from '../../domain/text/formatCount';
import type { ProviderForm } from '../../hooks/ai/useProviderForm';
import type { ProviderSetup } from '../../services/ai/providerSetup';
import { ListGroup, ListRow, MenuSheet } from '../common';
import { ModelPickerSheet } from './ModelPickerSheet';

const CONTEXT_SIZE_OPTIONS = [4096, 8192, 16_384, 32_768, 65_536, 131_072];

const modelRows = {
  text: { field: 'modelId', title: 'Text', icon: 'text', tone: 'violet' },
  embedding: { field: 'embeddingModelId', title: 'Search by meaning', icon: 'graph-outline', tone: 'teal' },
  transcription: { field: 'transcriptionModelId', title: 'Speech', icon: 'microphone-outline', tone: 'rose' },
} as const;

/** What a provider can do, and the model that does each. */
export function ProviderModelRows({ providerId, form }: { providerId: ProviderId; form: ProviderForm }): ReactElement {
  const { settings, changeSettings, submitSetup } = form;
  const [picker, setPicker] = useState<{ kind: ModelKind; setup: ProviderSetup } | null>(null);
  const [isChoosingContextSize, setIsChoosingContextSize] = useState(false);
  const { embeddings, transcription, webSearch } = getProviderCapabilities(providerId);

  function selectModel(kind: ModelKind, model: ProviderModel, allModels: ProviderModel[]): void {
    changeSettings({
      ...applyDefaultModels(providerId, settings, allModels),
      ...(kind === 'text' && model.contextTokens ? getModelLimits(providerId, model) : {}),
      [modelRows[kind].field]: model.id,
    });
  }

  function renderModelRow(kind: ModelKind, isOffered: boolean): ReactElement {
    const { field, ...rowProps } = modelRows[kind];
    if (!isOffered) return <ListRow {...rowProps} value="Not offered" />;
    const openPicker = (): void => submitSetup(setup => setPicker({ kind, setup }));
    return (
      <ListRow
        {...rowProps}
        subtitle={settings[field]}
        value={settings[field] ? undefined : 'Choose'}
        onPress={openPicker}
      />
    );
  }

  return (
    <>
      <ListGroup label="Models">
        {renderModelRow('text', true)}
        {renderModelRow('embedding', embeddings)}
        {renderModelRow('transcription', transcription)}
        <ListRow icon="web" tone="blue" title="Web search" value={webSearch ? 'Included' : 'Not offered'} />
        {providerId === 'custom' && (
          <ListRow
            icon="arrow-expand-horizontal"
            tone="amber"
            title="Context size"
            value={formatCount(settings.contextTokens, 'token')}
            onPress={() => submitSetup(() => setIsChoosingContextSize(true))}
          />
        )}
      </ListGroup>
      {picker && (
        <ModelPickerSheet
          {...picker}
          title={`Model for ${modelRows[picker.kind].title.toLowerCase()}`}
          selectedModelId={settings[modelRows[picker.kind].field]}
          onSelect={(model, allModels) => selectModel(picker.kind, model, allModels)}
          onClose={() => setPicker(null)}
        />
      )}
      {isChoosingContextSize && (
        <MenuSheet
          title="Context size"
          footnote="Match your server’s setting. Longer text is read in parts."
          items={CONTEXT_SIZE_OPTIONS.map(contextTokens => ({
            title: formatCount(contextTokens, 'token'),
            isChecked: contextTokens === settings.contextTokens,
            onPress: () => changeSettings(getModelLimits(providerId, { contextTokens })),
          }))}
          onClose={() => setIsChoosingContextSize(false)}
        />
      )}
    </>
  );
}
