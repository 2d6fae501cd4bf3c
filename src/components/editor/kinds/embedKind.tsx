import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useEditor } from '../../../context/EditorContext';
import { readEmbed, type Embed } from '../../../domain/blocks/blockContent';
import { getBlockPlainText } from '../../../domain/blocks/blockText';
import { getPageTitle } from '../../../domain/pages/pageText';
import { getHostName } from '../../../domain/text/getHostName';
import { useOpenUrl } from '../../../hooks/core/useOpenUrl';
import { useReplicaQuery } from '../../../hooks/core/useReplicaQuery';
import { useIsJustAdded } from '../../../hooks/editor/useEditorState';
import { usePagePath } from '../../../hooks/pages/usePageQueries';
import { openPage } from '../../../navigation/navigator';
import { listBlockBatch } from '../../../storage/editor/editorRepository';
import { IconButton } from '../../common';
import { PageIconTile } from '../../pages/PageIconTile';
import { BlockCard } from '../blocks/BlockCard';
import { openEmbedMenu } from '../sheets/openEmbedMenu';
import type { BlockKind, BlockViewProps } from './BlockKind';

const PREVIEW_BLOCK_COUNT = 3;
const PREVIEW_LENGTH = 240;

function PagePreview({ embed: { pageId, text }, control }: { embed: Embed; control: ReactNode }): ReactElement {
  const { data: path } = usePagePath(pageId);
  const { data: blocks = [] } = useReplicaQuery({
    queryKey: ['pageEmbed', pageId],
    read: ({ database }) => listBlockBatch(database, pageId, undefined, PREVIEW_BLOCK_COUNT),
    dependsOn: ({ entity, record }) => entity === 'block' && record.pageId === pageId,
  });
  const page = path?.at(-1);
  if (!path || !page) {
    return (
      <BlockCard
        icon="file-hidden"
        tone="neutral"
        title={getPageTitle({ title: text })}
        subtitle={path && 'This page was deleted'}
        control={control}
      />
    );
  }
  const preview = blocks.map(getBlockPlainText).join(' ').trim().slice(0, PREVIEW_LENGTH) || 'Empty page';
  return (
    <BlockCard
      leading={<PageIconTile page={page} />}
      title={getPageTitle(page)}
      subtitle={path.some(({ deletedAt }) => deletedAt !== null) ? 'In the trash' : preview}
      control={control}
      onPress={() => openPage(pageId)}
    />
  );
}

function EmbedBlock({ block }: BlockViewProps): ReactElement {
  const editor = useEditor();
  const openUrl = useOpenUrl();
  const isJustAdded = useIsJustAdded(block.id);
  const embed = readEmbed(block.content);
  const openMenu = editor.isReadOnly ? undefined : (): void => openEmbedMenu(editor, block.id);
  const control = openMenu && (
    <IconButton icon="dots-horizontal" label="Change embed" size={20} color="textSecondary" onPress={openMenu} />
  );

  useEffect(() => {
    if (isJustAdded) openEmbedMenu(editor, block.id);
  }, [isJustAdded, editor, block.id]);

  if (embed.pageId) return <PagePreview embed={embed} control={control} />;
  if (!embed.url) return <BlockCard icon="link-variant" tone="amber" title="Embed a page or link" onPress={openMenu} />;
  const siteName = embed.siteName || getHostName(embed.url);
  return (
    <BlockCard
      icon="web"
      tone="blue"
      title={embed.text || siteName}
      subtitle={embed.text ? [siteName, embed.excerpt].filter(Boolean).join(' · ') : embed.url}
      control={control}
      onPress={() => openUrl(embed.url)}
    />
  );
}

export const embedKind: BlockKind = {
  label: 'Embed',
  icon: 'link-variant',
  group: 'Media',
  keywords: 'link bookmark page web url',
  View: EmbedBlock,
};
