import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { goBack } from '../../navigation/navigator';
import { AppText, IconButton, ProgressBar, Screen, type ScreenProps } from '../common';

interface StudyScreenProps extends Pick<ScreenProps, 'actions' | 'footer'> {
  title: string;
  /** The one-based number of the card that is showing. The scroll position resets when it changes. */
  progress?: { number: number; count: number };
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** The frame of a review or a quiz. */
export function StudyScreen({ progress, scrollRef, children, ...screenProps }: StudyScreenProps): ReactElement {
  return (
    <Screen
      {...screenProps}
      titleStyle="inline"
      isScrollable={false}
      leading={<IconButton icon="close" label="Close" onPress={goBack} />}
    >
      {progress && (
        <View style={styles.progress}>
          <View style={styles.bar}>
            <ProgressBar fraction={progress.number / progress.count} label={`${screenProps.title} progress`} />
          </View>
          <AppText variant="caption" color="textSecondary" isNumeric>
            {`${progress.number} of ${progress.count}`}
          </AppText>
        </View>
      )}
      <ScrollView key={progress?.number} ref={scrollRef} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingBottom: spacing.lg },
});
