import { useMemo, type ReactElement } from 'react';
import { CheckButton, CoachSuggestions } from '../../components/coach/CoachSuggestions';
import { ReadabilityCard } from '../../components/coach/ReadabilityCard';
import { EmptyState, IconButton, QueryBoundary, Screen } from '../../components/common';
import type { TextSegment } from '../../domain/coach/suggestions';
import { getInlinePlainText } from '../../domain/inline/parseInline';
import { useCoach } from '../../hooks/coach/useCoach';
import { usePageSegments } from '../../hooks/coach/usePageSegments';
import { usePage } from '../../hooks/pages/usePageQueries';
import { openPage } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';
import { applySuggestionToPage } from '../../services/coach/coachedPage';

const NO_SEGMENTS: TextSegment[] = [];

export function PageCoachScreen({ route }: RouteProps<'PageCoach'>): ReactElement {
  const { pageId } = route.params;
  const segmentsQuery = usePageSegments(pageId);
  const segments = segmentsQuery.data ?? NO_SEGMENTS;
  const coach = useCoach(segments, applySuggestionToPage);
  const plainText = useMemo(() => segments.map(({ text }) => getInlinePlainText(text)).join('\n'), [segments]);
  const openPageAction = { label: 'Open page', onPress: () => openPage(pageId) };

  return (
    <Screen
      title="Writing Coach"
      subtitle={usePage(pageId).data?.title}
      titleStyle="inline"
      actions={<IconButton icon="file-document-outline" {...openPageAction} />}
      footer={segments.length > 0 && <CheckButton coach={coach} hasValidText />}
    >
      <QueryBoundary
        query={segmentsQuery}
        emptyState={
          <EmptyState
            icon="spellcheck"
            tone="violet"
            title="Nothing to check yet"
            message="The coach reads your paragraphs, headings and lists. It skips quotes, tables and code."
            action={openPageAction}
          />
        }
      >
        {() => (
          <>
            <ReadabilityCard plainText={plainText} />
            <CoachSuggestions coach={coach} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
