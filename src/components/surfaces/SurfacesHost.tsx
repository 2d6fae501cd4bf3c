import { useEffect, useState, type ReactElement } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { getQuestionKey } from '../../domain/calendar/planReconciliation';
import { formatCount } from '../../domain/text/formatCount';
import { showToast } from '../../hooks/core/toasts';
import { useObservable } from '../../hooks/core/useObservable';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useAppLinks } from '../../hooks/surfaces/useAppLinks';
import { useHardwareShortcuts } from '../../hooks/surfaces/useHardwareShortcuts';
import { getCalendarSync } from '../../services/calendar/CalendarSync';
import { getInboundProcessor } from '../../services/surfaces/InboundProcessor';
import { CalendarQuestionSheet } from '../calendar/CalendarQuestionSheet';
import { UnclaimedEventsSheet } from './UnclaimedEventsSheet';

/** Mounted beside the main navigator. It handles links and hardware keys, and asks what needs the user's decision. */
export function SurfacesHost(): ReactElement | null {
  const workspace = useWorkspace();
  const runOperation = useRunOperation();
  const inboundProcessor = getInboundProcessor(workspace);
  const { unclaimedEvents, failedCount } = useObservable(inboundProcessor.state, state => state);
  const questions = useObservable(getCalendarSync(workspace).state, state => state.questions);
  // A prompt that the user closes returns at the next foreground.
  const [closedKeys, setClosedKeys] = useState<ReadonlySet<string>>(new Set());
  const addClosedKeys = (keys: string[]): void => setClosedKeys(new Set([...closedKeys, ...keys]));

  useAppLinks();
  useHardwareShortcuts();
  useEffect(
    () => workspace.platform.lifecycle.subscribe(({ isForeground }) => isForeground && setClosedKeys(new Set())),
    [workspace],
  );
  useEffect(() => {
    if (failedCount === 0) return;
    showToast(`${formatCount(failedCount, 'captured item')} couldn’t be saved yet. Check your free space.`, {
      kind: 'error',
      action: { label: 'Retry', onPress: () => runOperation(inboundProcessor.drainQueue) },
    });
  }, [failedCount, inboundProcessor, runOperation]);

  const openEvents = unclaimedEvents.filter(event => !closedKeys.has(event.id));
  if (openEvents.length > 0) {
    return (
      <UnclaimedEventsSheet events={openEvents} onClose={() => addClosedKeys(openEvents.map(event => event.id))} />
    );
  }
  return (
    <CalendarQuestionSheet
      key={closedKeys.size}
      questions={questions.filter(question => !closedKeys.has(getQuestionKey(question)))}
      onClose={askedQuestions => addClosedKeys(askedQuestions.map(getQuestionKey))}
    />
  );
}
