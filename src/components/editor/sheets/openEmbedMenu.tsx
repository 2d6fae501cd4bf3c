import type { Editor } from '../../../context/EditorContext';
import { readEmbed, type BlockContent } from '../../../domain/blocks/blockContent';
import { showToast } from '../../../hooks/core/toasts';
import { updateBlock } from '../../../services/editor/blockCommands';
import { fetchLinkCard } from '../../../services/editor/embeds';
import { MenuSheet } from '../../common';
import { PagePickerSheet } from '../../pages/PagePickerSheet';
import { AddressSheet } from './AddressSheet';

/** Asks whether an embed block shows a page or a link, and then for which. */
export function openEmbedMenu({ session, runCommand, openSheet }: Editor, blockId: string): void {
  const embed = readEmbed(session.document.getBlock(blockId)?.content ?? {});
  const setContent = (content: BlockContent): void => updateBlock(session, blockId, block => ({ ...block, content }));

  function loadTitle(url: string): void {
    runCommand(async () => {
      if (!(await fetchLinkCard(session, blockId, url)))
        showToast('The link is saved, but its title couldn’t be loaded.');
    });
  }

  function embedLink(url: string): void {
    setContent({ text: '', url });
    loadTitle(url);
  }

  function choosePage(): void {
    openSheet(onClose => (
      <PagePickerSheet
        title="Embed a page"
        onSelect={page => setContent({ text: page.title, pageId: page.id })}
        onClose={onClose}
      />
    ));
  }

  function enterAddress(): void {
    openSheet(onClose => (
      <AddressSheet title="Embed a link" initialUrl={embed.url} onSubmit={embedLink} onClose={onClose} />
    ));
  }

  openSheet(onClose => (
    <MenuSheet
      title="Embed"
      onClose={onClose}
      items={[
        {
          title: 'A page',
          subtitle: 'A preview of one of your pages',
          icon: 'file-document-outline',
          onPress: choosePage,
        },
        {
          title: 'A web link',
          subtitle: 'A card with the link’s title',
          icon: 'web',
          tone: 'blue',
          onPress: enterAddress,
        },
        embed.url !== '' && {
          title: 'Reload the title',
          icon: 'refresh',
          tone: 'neutral',
          onPress: () => loadTitle(embed.url),
        },
      ]}
    />
  ));
}
