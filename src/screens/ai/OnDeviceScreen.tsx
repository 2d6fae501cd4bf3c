import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Badge, Banner, Button, ListGroup, ListRow, Screen, type ListRowProps } from '../../components/common';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { ModelFile } from '../../domain/ai/aiSettings';
import { getUserMessage } from '../../domain/errors';
import { formatByteCount } from '../../domain/media/fileSizes';
import { useOnDeviceSupport } from '../../hooks/ai/useOnDeviceSupport';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { goBack } from '../../navigation/navigator';
import type { OnDeviceSupport } from '../../platform/aiPlatform';
import { updateAiSettings } from '../../services/ai/aiSettingsStore';
import { importModelFile, removeModelFile } from '../../services/ai/onDeviceSetup';

function CapabilityRow({ isAvailable, ...rowProps }: ListRowProps & { isAvailable: boolean }): ReactElement {
  const badge = isAvailable ? <Badge tone="green" label="Ready" /> : <Badge tone="neutral" label="Unavailable" />;
  return <ListRow {...rowProps} lineCount={4} trailing={badge} />;
}

function describeTextModel(modelFile: ModelFile | null, support: OnDeviceSupport): string {
  if (modelFile) return 'Uses your model file.';
  if (support.hasSystemModel) return 'Uses the model built into this device.';
  return support.canRunModelFiles
    ? 'This device has no built-in model, or it is turned off. Choose a model file below.'
    : 'This device can’t run a language model.';
}

export function OnDeviceScreen({ modelFile }: { modelFile: ModelFile | null }): ReactElement {
  const workspace = useWorkspace();
  const runOperation = useRunOperation();
  const support = useOnDeviceSupport();
  const modelImport = useMutation({ mutationFn: () => importModelFile(workspace) });
  const hasModel = support.hasSystemModel || modelFile !== null;

  async function selectSource(): Promise<void> {
    await updateAiSettings(workspace, () => ({ sourceId: 'onDevice' }));
    goBack();
  }

  return (
    <Screen
      title="On-device"
      subtitle="Your notes and audio go to no AI provider. Small models are slower and make more mistakes."
      footer={<Button label="Use on-device AI" disabled={!hasModel} onPress={() => runOperation(selectSource)} />}
    >
      <ListGroup label="What this device can do">
        <CapabilityRow
          icon="text"
          tone="violet"
          title="Text"
          subtitle={describeTextModel(modelFile, support)}
          isAvailable={hasModel}
        />
        <CapabilityRow
          icon="graph-outline"
          tone="teal"
          title="Search by meaning"
          subtitle="Built in, for English."
          isAvailable
        />
        <CapabilityRow
          icon="microphone-outline"
          tone="rose"
          title="Speech"
          subtitle={support.canTranscribe ? 'Transcribed on this device.' : 'This device can’t transcribe offline.'}
          isAvailable={support.canTranscribe}
        />
        <CapabilityRow
          icon="web"
          tone="blue"
          title="Web search"
          subtitle="Research uses your server’s search or links you paste."
          isAvailable={false}
        />
      </ListGroup>
      {modelImport.isError && <Banner tone="rose" message={getUserMessage(modelImport.error)} />}
      {support.canRunModelFiles && (
        <ListGroup
          label="Model file"
          footnote="Sheaf includes no language model. Choose a chat model in GGUF format that you already have, up to about half this device’s memory."
        >
          <ListRow
            icon="file-cog-outline"
            title={modelImport.isPending ? 'Checking the model…' : (modelFile?.name ?? 'Choose a model file')}
            value={modelFile ? formatByteCount(modelFile.byteCount) : undefined}
            disabled={modelImport.isPending}
            onPress={modelImport.mutate}
          />
          {modelFile && (
            <ListRow
              isDestructive
              icon="trash-can-outline"
              title="Remove model file"
              onPress={() => runOperation(removeModelFile)}
            />
          )}
        </ListGroup>
      )}
    </Screen>
  );
}
