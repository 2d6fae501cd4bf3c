import type { ReactElement } from 'react';
import { formatCount } from '../../domain/text/formatCount';
import { showUndoToast } from '../../hooks/core/toasts';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useAddSamples, useHasSamples } from '../../hooks/samples/useSamples';
import { removeSampleWorkspace } from '../../services/samples/sampleWorkspace';
import { ListRow } from '../common';

/** The Settings row that adds the samples, or removes them when they are present. */
export function SampleWorkspaceRow(): ReactElement {
  const runOperation = useRunOperation();
  const hasSamples = useHasSamples();
  const { addSamples, isAdding } = useAddSamples();

  function removeSamples(): void {
    runOperation(async workspace => {
      const { keptPageCount, undoRemoval } = await removeSampleWorkspace(workspace);
      const keptMessage =
        keptPageCount > 0 ? ` ${formatCount(keptPageCount, 'page')} of yours moved to the top level.` : '';
      showUndoToast(`Samples moved to the trash.${keptMessage}`, () => runOperation(undoRemoval));
    });
  }

  return (
    <ListRow
      icon="flask-outline"
      tone="green"
      title={hasSamples ? 'Remove sample workspace' : 'Add sample workspace'}
      subtitle={hasSamples ? 'Pages that you made are kept' : undefined}
      hasChevron={false}
      disabled={hasSamples === undefined || isAdding}
      onPress={hasSamples ? removeSamples : addSamples}
    />
  );
}
