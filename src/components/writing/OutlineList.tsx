import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { OutlineChapter } from '../../domain/writing/outline';
import { AppText, ListGroup, ListRow } from '../common';

/** Aligns a divider with the title of a row whose leading content is 20 points wide. */
export const CHAPTER_TITLE_INSET = 46;
const MAX_PLAN_LINES = 8;

/** An outline that is not yet approved, with each chapter's plan. */
export function OutlineList({ chapters }: { chapters: readonly OutlineChapter[] }): ReactElement {
  return (
    <ListGroup dividerInset={CHAPTER_TITLE_INSET}>
      {chapters.map(({ id, title, plan }, index) => (
        <ListRow
          key={id}
          title={title}
          subtitle={plan}
          lineCount={MAX_PLAN_LINES}
          leading={
            <AppText isNumeric isCentered variant="secondaryStrong" color="primary" style={styles.number}>
              {index + 1}
            </AppText>
          }
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 20 },
});
