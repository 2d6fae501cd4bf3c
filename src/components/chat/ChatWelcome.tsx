import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { getPageTitle } from '../../domain/pages/pageText';
import { useRecentPages } from '../../hooks/pages/usePageQueries';
import { EmptyState, ListGroup, ListRow } from '../common';
import { PageIconTile } from '../pages/PageIconTile';

interface ChatWelcomeProps {
  /** True when the chat is limited to a page or a tag, which the recent pages may be outside of. */
  isScoped: boolean;
  onAsk(question: string): void;
}

const SUGGESTION_COUNT = 2;

/** What a chat shows before its first question. */
export function ChatWelcome({ isScoped, onAsk }: ChatWelcomeProps): ReactElement {
  const { data: recentPages = [] } = useRecentPages();
  const pages = recentPages.filter(({ title, isDatabase }) => title.trim() !== '' && !isDatabase);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState
        title="What would you like to know?"
        message="Answers come only from your pages, and each one shows its sources."
      />
      {!isScoped && pages.length > 0 && (
        <ListGroup label="Try asking">
          {pages.slice(0, SUGGESTION_COUNT).map(page => {
            const question = `Summarize “${getPageTitle(page)}”`;
            return (
              <ListRow
                key={page.id}
                leading={<PageIconTile page={page} />}
                title={question}
                lineCount={1}
                onPress={() => onAsk(question)}
              />
            );
          })}
        </ListGroup>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
