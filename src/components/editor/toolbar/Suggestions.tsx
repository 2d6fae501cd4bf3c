import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { radius, shadows, spacing } from '../../../constants/theme';
import { useEditor } from '../../../context/EditorContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import { contentFormats } from '../../../domain/blocks/blockContent';
import { findSuggestion, type Suggestion } from '../../../domain/editor/typingRules';
import { getBlockText, getPageTitle } from '../../../domain/pages/pageText';
import { useListKeys } from '../../../hooks/commands/useListKeys';
import { useActiveBlock, useEditorState } from '../../../hooks/editor/useEditorState';
import { useMatchingTags } from '../../../hooks/editor/useMatchingTags';
import { usePageSuggestions } from '../../../hooks/search/useIndexQueries';
import { insertLinkToNewPage, insertPageLink, replaceText } from '../../../services/editor/inlineCommands';
import { ListRow, type MenuItem } from '../../common';
import { PageIconTile } from '../../pages/PageIconTile';

interface SuggestionsProps {
  suggestion: Suggestion;
  onDismiss(): void;
}

/** The list's share of the window, which leaves the edited line visible above it and the keyboard. */
const MAX_HEIGHT_FRACTION = 0.22;

function SuggestionList({ items, suggestion, onDismiss }: SuggestionsProps & { items: MenuItem[] }): ReactElement {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const selectedIndex = useListKeys({
    itemCount: items.length,
    resetKey: suggestion.query,
    onSelect: index => items[index]?.onPress(),
    onCancel: onDismiss,
  });
  return (
    <View role="group" aria-label="Suggestions" style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="always" style={{ maxHeight }}>
        {items.map((item, index) => (
          <ListRow key={index} {...item} lineCount={1} hasChevron={false} isHighlighted={index === selectedIndex} />
        ))}
      </ScrollView>
    </View>
  );
}

function PageSuggestions({ suggestion, onDismiss }: SuggestionsProps): ReactElement | null {
  const { runCommand } = useEditor();
  const title = suggestion.query.trim();
  const { data: pages = [] } = usePageSuggestions(title);
  const items = pages.map((page): MenuItem => ({
    leading: <PageIconTile page={page} />,
    title: getPageTitle(page),
    subtitle: page.path,
    onPress: () => runCommand(session => insertPageLink(session, suggestion, page)),
  }));
  if (title !== '' && !pages.some(page => page.isExactMatch)) {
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

/** Offers pages after `[[` and tags after `#`. */
export function Suggestions(): ReactElement | null {
  const block = useActiveBlock();
  const caretOffset = useEditorState(({ caret }) => (caret && caret.start === caret.end ? caret.end : null));
  const [isDismissed, setIsDismissed] = useState(false);
  const isInline = block && contentFormats[block.type] === 'inline';
  const suggestion = isInline && caretOffset !== null ? findSuggestion(getBlockText(block), caretOffset) : null;
  if (isDismissed && !suggestion) setIsDismissed(false);

  if (!suggestion || isDismissed) return null;
  const KindSuggestions = suggestion.kind === 'page' ? PageSuggestions : TagSuggestions;
  return <KindSuggestions suggestion={suggestion} onDismiss={() => setIsDismissed(true)} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    margin: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
