import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { AppText, Button, DiscardGuard, QueryBoundary, Screen } from '../../components/common';
import { ConversionPreview } from '../../components/databases/columns/ConversionPreview';
import { useWorkspace } from '../../context/WorkspaceContext';
import { getColumnsError, type ColumnDraft } from '../../domain/databases/columns/columnDrafts';
import { showErrorToast } from '../../hooks/core/toasts';
import { useProposedConversion } from '../../hooks/databases/useDatabaseQueries';
import type { RouteProps } from '../../navigation/routeTypes';
import { convertToDatabase, type Conversion } from '../../services/databases/convertPage';

export function ConvertDatabaseScreen({ route, navigation }: RouteProps<'ConvertDatabase'>): ReactElement {
  const { pageId } = route.params;
  const workspace = useWorkspace();
  const proposalQuery = useProposedConversion(pageId, route.key);
  const [editedConversion, setEditedConversion] = useState<Conversion | null>(null);
  const conversion = editedConversion ?? proposalQuery.data;
  const errorMessage = getColumnsError(conversion?.columns ?? []);

  /** Returns to the page when the wizard was opened from it, so that it is not in the stack twice. */
  function showDatabase(): void {
    const { name, params } = navigation.getState().routes.at(-2) ?? {};
    const isOpenedFromPage = name === 'Page' && params && 'pageId' in params && params.pageId === pageId;
    if (isOpenedFromPage) navigation.popTo('Page', { pageId });
    else navigation.replace('Page', { pageId });
  }

  const confirmation = useMutation({
    mutationFn: (confirmed: Conversion) => convertToDatabase(workspace, confirmed),
    onSuccess: showDatabase,
    onError: showErrorToast,
  });

  const isConverting = confirmation.isPending || confirmation.isSuccess;

  function setColumns(columns: ColumnDraft[]): void {
    if (conversion) setEditedConversion({ ...conversion, columns });
  }

  const footer = conversion && (
    <>
      {errorMessage !== undefined && (
        <AppText variant="caption" color="amber" isCentered>
          {errorMessage}
        </AppText>
      )}
      <Button
        label="Create database"
        disabled={errorMessage !== undefined}
        isLoading={isConverting}
        onPress={() => confirmation.mutate(conversion)}
      />
    </>
  );
  return (
    <Screen title="Convert to database" footer={footer}>
      <QueryBoundary query={proposalQuery}>
        {proposal => <ConversionPreview conversion={editedConversion ?? proposal} onChangeColumns={setColumns} />}
      </QueryBoundary>
      <DiscardGuard hasChanges={editedConversion !== null && !isConverting} />
    </Screen>
  );
}
