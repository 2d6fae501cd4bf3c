import { uniq } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { radius, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { NoteSource } from '../../domain/chat/chatMessages';
import { formatCount } from '../../domain/text/formatCount';
import { useOpenPassage } from '../../hooks/search/useOpenPassage';
import { AppText, Icon, Sheet, Touchable, useSheet } from '../common';
import { StepStatusIcon } from '../jobs/StepsCard';
import { SourceList } from './SourceList';

interface RetrievalSummaryProps {
  sources: readonly NoteSource[];
  isReading: boolean;
}

function describeRetrieval({ sources, isReading }: RetrievalSummaryProps): string {
  if (sources.length === 0) return 'Searching your notes';
  const pageCount = uniq(sources.map(({ pageId }) => pageId)).length;
  return `${isReading ? 'Reading' : 'Read'} ${formatCount(sources.length, 'passage')} in ${formatCount(pageCount, 'page')}`;
}

function PassagesSheet({ sources, onClose }: { sources: readonly NoteSource[]; onClose(): void }): ReactElement {
  const sheet = useSheet(onClose);
  const openPassage = useOpenPassage();
  return (
    <Sheet sheet={sheet} title="Read for this answer">
      <SourceList sources={sources} onOpen={source => sheet.close(() => openPassage(source))} />
    </Sheet>
  );
}

/** Counts the passages that the model was given, and opens their list. */
export function RetrievalSummary(props: RetrievalSummaryProps): ReactElement {
  const styles = useStyles();
  const [isShowingSources, setIsShowingSources] = useState(false);
  return (
    <>
      <Touchable
        aria-label={describeRetrieval(props)}
        disabled={props.sources.length === 0}
        onPress={() => setIsShowingSources(true)}
        style={styles.target}
      >
        <View style={styles.pill}>
          <StepStatusIcon status={props.isReading ? 'running' : 'done'} />
          <AppText variant="control" color="textSecondary" style={styles.label}>
            {describeRetrieval(props)}
          </AppText>
          {props.sources.length > 0 && <Icon name="chevron-down" size={16} />}
        </View>
      </Touchable>
      {isShowingSources && <PassagesSheet sources={props.sources} onClose={() => setIsShowingSources(false)} />}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', alignSelf: 'flex-start', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
}));
