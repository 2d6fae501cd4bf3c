import type { ReactElement } from 'react';
import { isTextual } from '../../../domain/blocks/blockContent';
import type { BlockFields } from '../../../domain/blocks/blockDrafts';
import { flattenContent } from '../../../domain/editor/flattenContent';
import { AppText } from '../../common';
import { StaticBlock } from '../../markdown/StaticBlock';
import { describeBlock } from '../kinds/blockKinds';

/** One version of a block, in page history or beside the version that it conflicts with. */
export function VersionPreview({ version }: { version: BlockFields }): ReactElement {
  if (version.mediaId) return <AppText>{describeBlock(version)}</AppText>;
  const hasStaticView = isTextual(version.type) || version.type === 'table' || version.type === 'divider';
  return <StaticBlock block={hasStaticView ? version : { type: 'text', content: flattenContent(version) }} />;
}
