import type { ReactElement } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { formatRelativeTime } from '../../domain/dates/formatDates';
import type { InboundEvent } from '../../domain/surfaces/inboundEvents';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { getInboundProcessor } from '../../services/surfaces/InboundProcessor';
import { AppText, Button, ListGroup, ListRow, Sheet, useSheet, type ListRowProps } from '../common';

function describeEvent(event: InboundEvent): Pick<ListRowProps, 'icon' | 'title'> {
  if (event.type === 'text') return { icon: 'text', title: event.text };
  return event.type === 'file'
    ? { icon: 'paperclip', title: event.fileName }
    : { icon: 'check', title: 'A ticked todo' };
}

export function UnclaimedEventsSheet({ events, onClose }: { events: InboundEvent[]; onClose(): void }): ReactElement {
  const workspace = useWorkspace();
  const processor = getInboundProcessor(workspace);
  const runOperation = useRunOperation();
  const sheet = useSheet(onClose);
  const closeAndRun = (operation: () => Promise<void>): void => sheet.close(() => runOperation(operation));

  const footer = (
    <>
      <Button label="Add to my Inbox" onPress={() => closeAndRun(() => processor.claimEvents(events))} />
      <Button
        label="Discard"
        variant="destructive"
        onPress={() => closeAndRun(() => processor.discardEvents(events))}
      />
    </>
  );
  return (
    <Sheet sheet={sheet} title="Saved while signed out" footer={footer}>
      <AppText color="textSecondary">
        Add {events.length === 1 ? 'this' : 'these'} to the Inbox of {workspace.account.email}?
      </AppText>
      <ListGroup>
        {events.map(event => (
          <ListRow key={event.id} {...describeEvent(event)} subtitle={formatRelativeTime(event.createdAtMs)} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
