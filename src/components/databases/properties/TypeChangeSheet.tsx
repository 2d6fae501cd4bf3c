import { uniq } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import type { PropertyDefinition, PropertyType } from '../../../domain/databases/databaseTypes';
import { MAX_OPTION_COUNT, OPTION_LIMIT_MESSAGE } from '../../../domain/databases/options';
import type { TypeChangePlan } from '../../../domain/databases/planTypeChange';
import { propertyTypeLabels } from '../../../domain/databases/properties';
import type { Notation } from '../../../domain/databases/values/parseValue';
import { formatCount } from '../../../domain/text/formatCount';
import { useRunUndoable } from '../../../hooks/core/useRunUndoable';
import { useTypeChangePlan } from '../../../hooks/databases/useDatabaseQueries';
import { changePropertyType } from '../../../services/databases/properties';
import { Banner, Button, ListGroup, ListRow, ListSkeleton, QueryBoundary, Sheet, useSheet } from '../../common';
import { NotationChoices } from '../columns/NotationChoices';

interface TypeChangeSheetProps {
  databaseId: string;
  property: PropertyDefinition;
  type: PropertyType;
  onClose(): void;
}

const EXAMPLE_COUNT = 5;

function formatExamples(texts: readonly string[]): string {
  return uniq(texts)
    .slice(0, EXAMPLE_COUNT)
    .map(text => `“${text}”`)
    .join(', ');
}

function PlanSummary({ plan: { keptCount, shortenedTexts, emptiedTexts } }: { plan: TypeChangePlan }): ReactElement {
  return (
    <ListGroup footnote="Filters that no longer apply are removed. You can undo this change.">
      <ListRow icon="check" tone="green" title={`${formatCount(keptCount, 'value')} will be kept`} />
      {shortenedTexts.length > 0 && (
        <ListRow
          icon="content-cut"
          tone="amber"
          title={`${formatCount(shortenedTexts.length, 'value')} will be shortened`}
          subtitle={formatExamples(shortenedTexts)}
        />
      )}
      {emptiedTexts.length > 0 && (
        <ListRow
          icon="eraser"
          tone="rose"
          title={`${formatCount(emptiedTexts.length, 'value')} will be emptied`}
          subtitle={formatExamples(emptiedTexts)}
        />
      )}
    </ListGroup>
  );
}

/** Asks before a type change, with the counts of values that it keeps, shortens and empties. */
export function TypeChangeSheet({ databaseId, property, type, onClose }: TypeChangeSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const runUndoable = useRunUndoable();
  const [chosenNotation, setChosenNotation] = useState<Notation>();
  const typeChange = { databaseId, propertyId: property.id, type, chosenNotation };
  const planQuery = useTypeChangePlan(typeChange);
  const needsAnswer = planQuery.data?.question !== undefined && !chosenNotation;
  const hasTooManyOptions = (planQuery.data?.optionCount ?? 0) > MAX_OPTION_COUNT;

  function confirmChange(): void {
    sheet.close(() => runUndoable('Type changed', workspace => changePropertyType(workspace, typeChange)));
  }

  const footer = (
    <>
      <Button
        label="Change type"
        disabled={!planQuery.data || planQuery.isFetching || needsAnswer || hasTooManyOptions}
        onPress={confirmChange}
      />
      <Button label="Cancel" variant="plain" onPress={sheet.close} />
    </>
  );
  return (
    <Sheet sheet={sheet} title={`Change “${property.name}” to ${propertyTypeLabels[type]}?`} footer={footer}>
      <QueryBoundary query={planQuery} loadingState={<ListSkeleton rowCount={2} />}>
        {plan => (
          <>
            {plan.question && (
              <NotationChoices question={plan.question} notation={chosenNotation} onChange={setChosenNotation} />
            )}
            {hasTooManyOptions && (
              <Banner
                message={`${OPTION_LIMIT_MESSAGE} This one has ${formatCount(plan.optionCount, 'different value')}.`}
              />
            )}
            {!needsAnswer && !hasTooManyOptions && <PlanSummary plan={plan} />}
          </>
        )}
      </QueryBoundary>
    </Sheet>
  );
}
