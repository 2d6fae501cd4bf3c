import type { ReactElement } from 'react';
import { getPageIcon } from '../../constants/icons';
import type { Page } from '../../domain/records/recordTypes';
import { IconTile } from '../common';

export function PageIconTile({ page, size }: { page: Pick<Page, 'icon' | 'isDatabase'>; size?: number }): ReactElement {
  const { name, tone } = getPageIcon(page);
  return <IconTile icon={name} tone={tone} size={size} />;
}
