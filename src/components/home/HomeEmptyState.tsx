import type { ReactElement } from 'react';
import { useCreatePage } from '../../hooks/pages/useCreatePage';
import { EmptyState } from '../common';

export function HomeEmptyState(): ReactElement {
  const createPage = useCreatePage();
  return (
    <EmptyState
      title="A fresh notebook"
      message="Write your first page, or look around a sample you can delete later."
      action={{ label: 'New page', icon: 'plus', onPress: createPage }}
    />
  );
}
