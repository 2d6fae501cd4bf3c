import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../constants/theme';
import { measureReadability, MIN_SCORED_WORD_COUNT, type FleschScores } from '../../domain/coach/measureReadability';
import { AppText, Badge, Card, Divider, FigureRow, ProgressBar } from '../common';

const unscoredMessages = {
  tooShort: `Reading ease appears from ${MIN_SCORED_WORD_COUNT} words.`,
  notEnglish: 'Reading ease and grade level are defined for English prose, so they don’t apply to this text.',
};

const LAST_SCHOOL_GRADE = 12;

function describeReadingEase(readingEase: number): { label: string; tone: Tone } {
  if (readingEase >= 80) return { label: 'Easy', tone: 'green' };
  if (readingEase >= 60) return { label: 'Plain', tone: 'green' };
  if (readingEase >= 50) return { label: 'Fairly hard', tone: 'amber' };
  return readingEase >= 30 ? { label: 'Hard', tone: 'amber' } : { label: 'Very hard', tone: 'rose' };
}

function ScoreSection({ readingEase, gradeLevel }: FleschScores): ReactElement {
  return (
    <View style={styles.scores}>
      <View style={styles.heading}>
        <AppText variant="section" isNumeric style={styles.title}>
          {`Reading ease ${readingEase}`}
        </AppText>
        <Badge {...describeReadingEase(readingEase)} />
      </View>
      <ProgressBar fraction={readingEase / 100} label="Reading ease" />
      <AppText variant="caption" color="textSecondary">
        {`${gradeLevel > LAST_SCHOOL_GRADE ? 'University level' : `School grade ${gradeLevel}`} · 100 is the easiest`}
      </AppText>
    </View>
  );
}

export function ReadabilityCard({ plainText }: { plainText: string }): ReactElement {
  const readability = useMemo(() => measureReadability(plainText), [plainText]);
  const { unit, unitCount, sentenceCount, unitsPerSentence, readingMinutes, scores } = readability;

  return (
    <Card>
      {typeof scores === 'string' ? (
        <AppText variant="secondary" color="textSecondary">
          {unscoredMessages[scores]}
        </AppText>
      ) : (
        <ScoreSection {...scores} />
      )}
      <Divider inset={0} />
      <FigureRow
        figures={[
          { label: unit === 'word' ? 'Words' : 'Characters', value: unitCount },
          { label: 'Per sentence', value: sentenceCount > 0 ? unitsPerSentence : '–' },
          { label: 'To read', value: `${readingMinutes} min` },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  scores: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
