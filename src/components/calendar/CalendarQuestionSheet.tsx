import type { ReactElement } from 'react';
import type { Schedule } from '../../domain/blocks/blockContent';
import type { CalendarAnswer, CalendarQuestion } from '../../domain/calendar/calendarTypes';
import { getQuestionKey } from '../../domain/calendar/planReconciliation';
import { normalizeSchedule } from '../../domain/calendar/schedules';
import { formatScheduleRange } from '../../domain/editor/scheduleEdits';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { getCalendarSync } from '../../services/calendar/CalendarSync';
import { AppText, Badge, Button, ListGroup, ListRow, Sheet, useSheet, type ButtonProps } from '../common';

interface CalendarQuestionSheetProps {
  questions: CalendarQuestion[];
  onClose(askedQuestions: CalendarQuestion[]): void;
}

interface Prompt {
  title: string;
  message: string;
  choices: (Pick<ButtonProps, 'label' | 'variant'> & { answer: CalendarAnswer })[];
}

const MAX_LISTED_COUNT = 20;

function buildPrompt(type: CalendarQuestion['type'], questionCount: number): Prompt {
  if (type === 'conflict') {
    return {
      title: 'Which version is right?',
      message: 'This event is different in Sheaf and in your calendar. The version you keep replaces the other.',
      choices: [
        { label: 'Keep Sheaf’s version', variant: 'secondary', answer: 'keepBlock' },
        { label: 'Keep the calendar’s version', variant: 'secondary', answer: 'keepEvent' },
      ],
    };
  }
  const isBlockLeft = type === 'eventDeleted';
  const noun = isBlockLeft ? 'schedule block' : 'calendar event';
  const remaining = questionCount === 1 ? `the ${noun}` : `${questionCount} ${noun}s`;
  return {
    title: `Delete ${remaining} too?`,
    message: `${questionCount === 1 ? 'This was' : 'These were'} deleted from ${isBlockLeft ? 'your calendar' : 'Sheaf'}. Anything you keep stops syncing.`,
    choices: [
      { label: `Delete ${remaining}`, variant: 'destructive', answer: 'deleteBoth' },
      { label: `Keep ${remaining}`, variant: 'secondary', answer: isBlockLeft ? 'keepBlock' : 'keepEvent' },
    ],
  };
}

function ScheduleGroup({ side, questions }: { side: 'block' | 'event'; questions: CalendarQuestion[] }): ReactElement {
  function getSchedule(question: CalendarQuestion): Schedule {
    if (question.type === 'conflict') return question[side].schedule;
    return question.type === 'eventDeleted' ? question.block.schedule : question.event.schedule;
  }
  const hiddenCount = questions.length - MAX_LISTED_COUNT;

  return (
    <ListGroup
      label={side === 'block' ? 'In Sheaf' : 'In your calendar'}
      footnote={hiddenCount > 0 ? `And ${hiddenCount} more` : undefined}
    >
      {questions.slice(0, MAX_LISTED_COUNT).map(question => (
        <ListRow
          key={getQuestionKey(question)}
          icon={side === 'block' ? 'file-document-outline' : 'calendar-outline'}
          tone={side === 'block' ? 'primary' : 'blue'}
          title={normalizeSchedule(getSchedule(question)).text}
          subtitle={formatScheduleRange(getSchedule(question))}
          trailing={
            question.type === 'blockDeleted' && question.event.isRecurring && <Badge tone="amber" label="All repeats" />
          }
        />
      ))}
    </ListGroup>
  );
}

function PromptSheet({
  type,
  questions,
  onClose,
}: CalendarQuestionSheetProps & Pick<CalendarQuestion, 'type'>): ReactElement {
  const sheet = useSheet(() => onClose(questions));
  const runOperation = useRunOperation();
  const { title, message, choices } = buildPrompt(type, questions.length);
  const submitAnswer = (answer: CalendarAnswer): void =>
    sheet.close(() => runOperation(workspace => getCalendarSync(workspace).answerQuestions(questions, answer)));

  return (
    <Sheet
      sheet={sheet}
      title={title}
      footer={choices.map(({ answer, ...button }) => (
        <Button key={answer} {...button} onPress={() => submitAnswer(answer)} />
      ))}
    >
      <AppText color="textSecondary">{message}</AppText>
      {type !== 'blockDeleted' && <ScheduleGroup side="block" questions={questions} />}
      {type !== 'eventDeleted' && <ScheduleGroup side="event" questions={questions} />}
    </Sheet>
  );
}

/** Asks the first of `questions`. Deletions of the same kind are asked together. Renders nothing without questions. */
export function CalendarQuestionSheet({ questions, onClose }: CalendarQuestionSheetProps): ReactElement | null {
  const [firstQuestion] = questions;
  if (!firstQuestion) return null;
  const { type } = firstQuestion;
  const askedQuestions = type === 'conflict' ? [firstQuestion] : questions.filter(question => question.type === type);
  return <PromptSheet type={type} questions={askedQuestions} onClose={onClose} />;
}
