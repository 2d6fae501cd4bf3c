import { useState, type ReactElement } from 'react';
import { useEditor } from '../../../context/EditorContext';
import { contentFormats } from '../../../domain/blocks/blockContent';
import { findSuggestion, type Suggestion } from '../../../domain/editor/typingRules';
import { getBlockText, getPageTitle } from '../../../domain/pages/pageText';
import { useActiveBlock, useEditorState } from '../../../hooks/editor/useEditorState';
import { useMatchingTags } from '../../../hooks/editor/useMatchingTags';
import { usePageSuggestions } from '../../../hooks/search/useIndexQueries';
import { findSlashCommand } from '../../../services/editor/findSlashCommand';
import { insertLinkToNewPage, insertPageLink, replaceText } from '../../../services/editor/inlineCommands';
import { ListRow, type MenuItem } from '../../common';
import { PageIconTile } from '../../pages/PageIconTile';
import { filterBlockTypes } from '../kinds/blockKinds';
import { SlashMenu } from './SlashMenu';
import { SuggestionPanel } from './SuggestionPanel';

interface SuggestionsProps {
  suggestion: Suggestion;
  onDismiss(): void;
}

function SuggestionList({ items, suggestion, onDismiss }: SuggestionsProps & { items: MenuItem[] }): ReactElement {
  return (
    <SuggestionPanel query={suggestion.query} items={items} onDismiss={onDismiss}>
      {selectedIndex =>
        items.map((item, index) => (
          <ListRow key={index} {...item} lineCount={1} hasChevron={false} isHighlighted={index === selectedIndex} />
        ))
      }
    </SuggestionPanel>
  );
}

function PageSuggestions({ suggestion, onDismiss }: SuggestionsProps): ReactElement | null {
  const { runCommand } = useEditor();
  const title = suggestion.query.trim();
  const { data: pages = [], isPending } = usePageSuggestions(title);
  const items = pages.map((page): MenuItem => ({
    leading: <PageIconTile page={page} />,
    title: getPageTitle(page),
    subtitle: page.path,
    onPress: () => runCommand(session => insertPageLink(session, suggestion, page)),
  }));
  // Before the first results, Enter would create a duplicate of a page that exists.
  if (!isPending && title !== '' && !pages.some(page => page.isExactMatch)) {
    items.push({
      title: `Create “${title}”`,
      icon: 'plus',
      tone: 'neutral',
      onPress: () => runCommand(session => insertLinkToNewPage(session, suggestion, title)),
    });
  }
  return items.length > 0 ? <SuggestionList items={items} suggestion={suggestion} onDismiss={onDismiss} /> : null;
}

function TagSuggestions({ suggestion, onDismiss }: SuggestionsProps): ReactElement | null {
  const { runCommand } = useEditor();
  // The index already holds the unfinished tag once it is saved.
  const tags = useMatchingTags(suggestion.query).filter(tag => tag !== suggestion.query.toLowerCase());
  const items = tags.map((tag): MenuItem => ({
    title: tag,
    icon: 'pound',
    onPress: () => runCommand(session => replaceText(session, suggestion, `#${tag} `)),
  }));
  return items.length > 0 ? <SuggestionList items={items} suggestion={suggestion} onDismiss={onDismiss} /> : null;
}

/** Offers block kinds after `/`, pages after `[[` and tags after `#`. */
export function Suggestions(): ReactElement | null {
  const { session } = useEditor();
  const block = useActiveBlock();
  const slashQuery = useEditorState(() => findSlashCommand(session)?.query);
  const caretOffset = useEditorState(({ caret }) => (caret && caret.start === caret.end ? caret.end : null));
  const [isDismissed, setIsDismissed] = useState(false);
  const isInline = block && contentFormats[block.type] === 'inline';
  const suggestion = isInline && caretOffset !== null ? findSuggestion(getBlockText(block), caretOffset) : null;
  if (isDismissed && !suggestion) setIsDismissed(false);

  const types = slashQuery === undefined ? [] : filterBlockTypes(slashQuery);
  if (types.length > 0) return <SlashMenu query={slashQuery ?? ''} types={types} />;
  if (!suggestion || isDismissed) return null;
  const KindSuggestions = suggestion.kind === 'page' ? PageSuggestions : TagSuggestions;
  return <KindSuggestions suggestion={suggestion} onDismiss={() => setIsDismissed(true)} />;
}
