import type { ReactElement } from 'react';
import { useCreatePage } from '../../hooks/pages/useCreatePage';
import { useAddSamples } from '../../hooks/samples/useSamples';
import { EmptyState } from '../common';

export function HomeEmptyState(): ReactElement {
  const createPage = useCreatePage();
  const { addSamples, isAdding } = useAddSamples();
  return (
    <EmptyState
      title="A fresh notebook"
      message="Write your first page, or look around a sample you can delete later."
      action={{ label: 'New page', icon: 'plus', onPress: createPage }}
      secondaryAction={{ label: 'Add sample workspace', isLoading: isAdding, onPress: addSamples }}
    />
  );
}
