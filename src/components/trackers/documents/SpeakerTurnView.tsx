import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import type { SpeakerTurn } from '../../../domain/trackers/marketTypes';
import { AppText } from '../../common';
import { LetterTile } from '../LetterTile';

export function SpeakerTurnView({ turn: { speaker, text } }: { turn: SpeakerTurn }): ReactElement {
  return (
    <View style={styles.turn}>
      {speaker !== '' && (
        <View style={styles.speaker}>
          <LetterTile text={speaker} />
          <AppText role="heading" variant="button" style={styles.name}>
            {speaker}
          </AppText>
        </View>
      )}
      <AppText selectable style={styles.text}>
        {text.replace(/\n/g, '\n\n')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  turn: { gap: spacing.sm, paddingVertical: spacing.md },
  speaker: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flexShrink: 1 },
  text: { lineHeight: 25 },
});
