import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { ColumnDraft } from '../../domain/databases/columns/columnDrafts';
import { getPageTitle } from '../../domain/pages/pageText';
import type { ImportPlan, PlannedPage, ScannedDeck } from '../../domain/transfer/importTypes';
import { countPlannedContent, getConfirmedColumns, getPlanError } from '../../domain/transfer/planSummary';
import { AppText, Button, GroupLabel, ListGroup, Screen } from '../common';
import { ColumnsPreview } from '../databases/columns/ColumnsPreview';
import { ContentCountList } from './ContentCountList';
import { DeckReview } from './DeckReview';
import { SkippedFileList } from './SkippedFileList';
import { TableReview } from './TableReview';

export function ImportPreview({
  initialPlan,
  onConfirm,
}: {
  initialPlan: ImportPlan;
  onConfirm(plan: ImportPlan): void;
}): ReactElement {
  const [plan, setPlan] = useState(initialPlan);
  const { rootPage, pages, decks } = plan;
  const tablePages = useMemo(() => pages.flatMap(page => (page.table ? { page, table: page.table } : [])), [pages]);
  const errorMessage = getPlanError(plan);

  function setColumns(page: PlannedPage, columns: ColumnDraft[]): void {
    setPlan({ ...plan, editedColumns: { ...plan.editedColumns, [page.id]: columns } });
  }

  function replaceDeck(oldDeck: ScannedDeck, newDeck: ScannedDeck): void {
    setPlan({ ...plan, decks: decks.map(deck => (deck === oldDeck ? newDeck : deck)) });
  }

  const footer = (
    <>
      {errorMessage !== undefined && (
        <AppText variant="caption" color="amber" isCentered>
          {errorMessage}
        </AppText>
      )}
      <Button label="Start import" disabled={errorMessage !== undefined} onPress={() => onConfirm(plan)} />
    </>
  );
  return (
    <Screen title="Ready to import" footer={footer}>
      <ContentCountList
        label="Found"
        counts={countPlannedContent(plan)}
        footnote={`It all goes into one new page, “${getPageTitle(rootPage)}”. Deleting that page undoes the import.`}
      />
      {rootPage.table && rootPage.table.columns.length > 0 && (
        <View style={styles.properties}>
          <GroupLabel>Properties</GroupLabel>
          <ColumnsPreview
            columns={getConfirmedColumns(plan, rootPage)}
            rowTitles={rootPage.table.rowTitles}
            onChange={columns => setColumns(rootPage, columns)}
          />
        </View>
      )}
      {!rootPage.table && tablePages.length > 0 && (
        <ListGroup label="Databases">
          {tablePages.map(({ page, table }) => (
            <TableReview
              key={page.id}
              table={table}
              columns={getConfirmedColumns(plan, page)}
              onChange={columns => setColumns(page, columns)}
            />
          ))}
        </ListGroup>
      )}
      {decks.map((deck, index) => (
        <DeckReview key={index} deck={deck} onChange={newDeck => replaceDeck(deck, newDeck)} />
      ))}
      <SkippedFileList label="Will be skipped" files={plan.skippedFiles} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  properties: { gap: spacing.sm },
});
