import type { ReactElement } from 'react';
import type { SwitcherFilter } from '../../hooks/search/useSearchResults';
import { EmptyState } from '../common';

const emptyTexts: Record<SwitcherFilter, { noun: string; hint: string }> = {
  all: { noun: 'pages', hint: 'Everything you write can be found here, even offline.' },
  pages: { noun: 'page titles', hint: 'Jump to any page by its title.' },
  todos: { noun: 'todos', hint: 'Todos from all your pages show up here.' },
  pdfs: { noun: 'PDFs', hint: 'Add a PDF to a page and extract its text to search inside it.' },
  actions: { noun: 'actions', hint: 'Things you can do from this screen show up here.' },
};

export function SwitcherEmptyState({ filter, hasQuery }: { filter: SwitcherFilter; hasQuery: boolean }): ReactElement {
  const { noun, hint } = emptyTexts[filter];
  if (!hasQuery) return <EmptyState icon="magnify" title={`No ${noun} yet`} message={hint} />;
  return (
    <EmptyState
      icon="file-search-outline"
      title={`No ${noun} match`}
      message="Check the spelling, or try fewer words."
    />
  );
}
