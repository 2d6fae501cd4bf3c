import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import type { NotationQuestion } from '../../../domain/databases/values/detectNotation';
import type { Notation } from '../../../domain/databases/values/parseValue';
import { Banner, Icon, ListGroup, ListRow } from '../../common';
import { PLAIN_ICON_INSET } from '../AddItemRow';

interface NotationChoicesProps {
  question: NotationQuestion;
  notation: Notation | undefined;
  onChange(notation: Notation): void;
}

/** Asks how to read a column's ambiguous numbers or dates. */
export function NotationChoices({ question, notation, onChange }: NotationChoicesProps): ReactElement {
  return (
    <View style={styles.question}>
      <Banner icon="help-circle-outline" tone={notation ? 'neutral' : 'amber'} message={question.prompt} />
      <View role="radiogroup" aria-label={question.prompt}>
        <ListGroup dividerInset={PLAIN_ICON_INSET}>
          {question.choices.map(choice => (
            <ListRow
              key={choice.notation}
              title={choice.label}
              leading={
                <Icon name={choice.notation === notation ? 'radiobox-marked' : 'radiobox-blank'} color="primary" />
              }
              isChecked={choice.notation === notation}
              onPress={() => onChange(choice.notation)}
            />
          ))}
        </ListGroup>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.sm },
});
