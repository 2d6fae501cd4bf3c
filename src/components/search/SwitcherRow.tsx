import type { ReactElement } from 'react';
import { getPageTitle } from '../../domain/pages/pageText';
import { useLayout } from '../../hooks/core/useLayout';
import type { SearchHit } from '../../services/search/searchPages';
import { ListRow, type ListRowProps } from '../common';
import { PageIconTile } from '../pages/PageIconTile';
import { ShortcutKeys } from '../surfaces/ShortcutKeys';
import type { SwitcherItem } from './buildSwitcherSections';
import { HighlightedText } from './HighlightedText';

interface SwitcherRowProps {
  item: SwitcherItem;
  words: readonly string[];
  isSelected: boolean;
  onPress(): void;
}

function describeHit({ page, snippet, pdfPageNumber, isChecked }: SearchHit, words: readonly string[]): ListRowProps {
  if (isChecked !== undefined) {
    return {
      title: <HighlightedText text={snippet} words={words} matchColor="primary" />,
      subtitle: isChecked ? `Done · ${getPageTitle(page)}` : getPageTitle(page),
      icon: isChecked ? 'checkbox-marked-outline' : 'checkbox-blank-outline',
      tone: isChecked ? 'neutral' : 'green',
    };
  }
  const detail = [pdfPageNumber !== null && `PDF · page ${pdfPageNumber}`, snippet].filter(Boolean).join(' · ');
  return {
    title: <HighlightedText text={getPageTitle(page)} words={words} matchColor="primary" />,
    subtitle: detail ? <HighlightedText text={detail} words={words} matchColor="text" /> : page.path,
    leading: <PageIconTile page={page} />,
    lineCount: pdfPageNumber === null ? 1 : 2,
  };
}

function describeItem(item: SwitcherItem, words: readonly string[]): ListRowProps {
  if ('hit' in item) return describeHit(item.hit, words);
  const { title, icon, tone } = item.command;
  return { title: item.query ? `${title} “${item.query}”` : title, icon, tone, lineCount: 1 };
}

export function SwitcherRow({ item, words, isSelected, onPress }: SwitcherRowProps): ReactElement {
  // Wide layouts are the ones that usually have a keyboard.
  const shortcut = useLayout().hasFixedSidebar && 'command' in item && !item.query && item.command.shortcut;
  return (
    <ListRow
      {...describeItem(item, words)}
      trailing={shortcut && <ShortcutKeys shortcut={shortcut} />}
      hasChevron={false}
      isHighlighted={isSelected}
      onPress={onPress}
    />
  );
}
