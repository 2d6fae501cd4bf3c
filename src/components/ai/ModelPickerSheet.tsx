import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { ModelKind, ProviderModel } from '../../agent/providers/WireFormat';
import { spacing } from '../../constants/theme';
import { useWorkspace } from '../../context/WorkspaceContext';
import { getUserMessage } from '../../domain/errors';
import { listProviderModels, type ProviderSetup } from '../../services/ai/providerSetup';
import { Banner, ListGroup, ListRow, ListSkeleton, SearchField, Sheet, useSheet } from '../common';

interface ModelPickerSheetProps {
  title: string;
  setup: ProviderSetup;
  kind: ModelKind;
  selectedModelId: string | null;
  onSelect(model: ProviderModel, allModels: ProviderModel[]): void;
  onClose(): void;
}

/** A gateway can list hundreds of models. The search field reaches the rest. */
const MAX_VISIBLE_MODELS = 50;

/** Lists the provider's models of one kind, live. A name that is not listed can be typed. */
export function ModelPickerSheet(props: ModelPickerSheetProps): ReactElement {
  const { title, setup, kind, selectedModelId, onSelect, onClose } = props;
  const workspace = useWorkspace();
  const sheet = useSheet(onClose);
  const [searchText, setSearchText] = useState('');
  const modelsQuery = useQuery({
    queryKey: ['providerModels', setup.providerId, setup.settings.endpointUrl],
    queryFn: () => listProviderModels(workspace, setup),
    gcTime: 0,
  });

  const allModels = modelsQuery.data ?? [];
  const typedId = searchText.trim();
  const options = allModels
    .filter(
      ({ id, label, kinds }) => kinds.includes(kind) && `${id} ${label}`.toLowerCase().includes(typedId.toLowerCase()),
    )
    .slice(0, MAX_VISIBLE_MODELS);
  if (typedId !== '' && !options.some(({ id }) => id === typedId)) {
    options.push({ id: typedId, label: `Use “${typedId}”`, kinds: [kind] });
  }

  return (
    <Sheet
      isTall
      sheet={sheet}
      title={title}
      header={<SearchField placeholder="Search or type a model name" value={searchText} onChangeText={setSearchText} />}
    >
      {modelsQuery.isError && (
        <Banner
          tone="rose"
          message={getUserMessage(modelsQuery.error)}
          action={{ label: 'Retry', onPress: () => void modelsQuery.refetch() }}
        />
      )}
      {options.length > 0 && (
        <ListGroup dividerInset={spacing.lg}>
          {options.map(model => (
            <ListRow
              key={model.id}
              title={model.label}
              isChecked={model.id === selectedModelId}
              onPress={() => sheet.close(() => onSelect(model, allModels))}
            />
          ))}
        </ListGroup>
      )}
      {modelsQuery.isPending && <ListSkeleton />}
      {modelsQuery.isSuccess && options.length === 0 && (
        <Banner tone="neutral" message="The provider lists no model of this kind. Type a name to use it anyway." />
      )}
    </Sheet>
  );
}
