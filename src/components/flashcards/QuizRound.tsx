import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { QuizQuestion } from '../../domain/flashcards/buildQuiz';
import { goBack } from '../../navigation/navigator';
import { AppText, Button, ButtonRow } from '../common';
import { CardView } from './CardView';
import { QuizChoice } from './QuizChoice';
import { RoundSummary } from './RoundSummary';
import { StudyScreen } from './StudyScreen';

interface QuizRoundProps {
  initialQuestions: QuizQuestion[];
  onRestart(): void;
}

function describeAnswer(answer: string | undefined, correctAnswer: string): string {
  if (answer === undefined) return 'Choose the answer';
  return answer === correctAnswer ? 'That’s right' : 'Not quite. The right answer is ticked.';
}

export function QuizRound({ initialQuestions, onRestart }: QuizRoundProps): ReactElement {
  const [questions] = useState(initialQuestions);
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState<string[]>([]);
  const question = questions[questionIndex];
  const answer = answers[questionIndex];

  if (!question) {
    const footer = (
      <ButtonRow>
        <Button variant="secondary" label="New quiz" onPress={onRestart} />
        <Button label="Done" onPress={goBack} />
      </ButtonRow>
    );
    return (
      <StudyScreen title="Quiz" footer={footer}>
        <RoundSummary
          title="Quiz finished"
          message="A quiz is practice. It doesn’t change when cards are due."
          results={questions.map(({ card }, index) => ({ card, isCorrect: answers[index] === card.back }))}
        />
      </StudyScreen>
    );
  }

  return (
    <StudyScreen
      title="Quiz"
      progress={{ number: questionIndex + 1, count: questions.length }}
      footer={
        <>
          <AppText aria-live="polite" variant="caption" color="textSecondary" isCentered>
            {describeAnswer(answer, question.card.back)}
          </AppText>
          <Button
            label={questionIndex === questions.length - 1 ? 'See results' : 'Next question'}
            disabled={answer === undefined}
            onPress={() => setQuestionIndex(questionIndex + 1)}
          />
        </>
      }
    >
      <CardView front={question.card.front} />
      <View role="radiogroup" aria-label="Answers" style={styles.choices}>
        {question.choices.map(choice => (
          <QuizChoice
            key={choice}
            markdown={choice}
            isCorrect={choice === question.card.back}
            isChosen={choice === answer}
            isAnswered={answer !== undefined}
            onPress={() => setAnswers([...answers, choice])}
          />
        ))}
      </View>
    </StudyScreen>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
});
