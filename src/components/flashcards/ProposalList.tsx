import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { cardTextSchema } from '../../domain/flashcards/cardFields';
import { getMarkdownExcerpt } from '../../domain/markdown/getMarkdownExcerpt';
import type { CardProposal } from '../../hooks/flashcards/useCardProposals';
import { Button, CardList, Checkbox, SectionHeader, Sheet, TextField, useSheet } from '../common';
import { CardRow } from './CardRow';

interface ProposalSheetProps {
  proposal: CardProposal;
  onChange(proposalId: string, fields: Partial<CardProposal>): void;
  onClose(): void;
}

interface ProposalListProps extends Pick<ProposalSheetProps, 'onChange'> {
  proposals: readonly CardProposal[];
  header: ReactNode;
}

function ProposalSheet({ proposal, onChange, onClose }: ProposalSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  return (
    <Sheet sheet={sheet} title="Edit card" footer={<Button label="Done" onPress={() => sheet.close()} />}>
      {(['front', 'back'] as const).map(side => (
        <TextField
          key={side}
          multiline
          label={side === 'front' ? 'Question' : 'Answer'}
          value={proposal[side]}
          errorMessage={cardTextSchema.shape[side].safeParse(proposal[side]).error?.issues[0]?.message}
          onChangeText={text => onChange(proposal.id, { [side]: text })}
        />
      ))}
    </Sheet>
  );
}

/** Generated cards that are not saved yet. Each can be edited or left out. */
export function ProposalList({ proposals, header, onChange }: ProposalListProps): ReactElement {
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedProposal = proposals.find(({ id }) => id === editedId);

  function renderRow({ id, front, back, isSelected }: CardProposal): ReactElement {
    return (
      <CardRow
        card={{ front, back }}
        lineCount={4}
        control={
          <Checkbox
            label={`Keep ${getMarkdownExcerpt(front)}`}
            isChecked={isSelected}
            onChange={isChecked => onChange(id, { isSelected: isChecked })}
          />
        }
        onPress={() => setEditedId(id)}
      />
    );
  }

  return (
    <>
      <CardList
        items={proposals}
        getKey={({ id }) => id}
        dividerInset={spacing.lg}
        renderRow={renderRow}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <SectionHeader title="Suggested cards" detail="Tap one to edit it" />
          </View>
        }
      />
      {editedProposal && (
        <ProposalSheet proposal={editedProposal} onChange={onChange} onClose={() => setEditedId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
