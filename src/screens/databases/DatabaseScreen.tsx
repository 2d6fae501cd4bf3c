import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { getPageTitle } from '../../domain/pages/pageText';
import type { Page } from '../../domain/records/recordTypes';

export function DatabaseScreen({ page }: { page: Page }): ReactElement {
  return <Screen title={getPageTitle(page)} background="surface" />;
}
