import { useState, type ReactElement } from 'react';
import { formatMeetingSummary, formatTimedTranscript } from '../../domain/audio/formatMeetingText';
import { getPageTitle } from '../../domain/pages/pageText';
import type { Page, Recording } from '../../domain/records/recordTypes';
import { useAiSource } from '../../hooks/ai/useAiSource';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { goBack, openPage } from '../../navigation/navigator';
import { IconButton, MenuSheet } from '../common';
import { usePageMenu } from '../pages/usePageMenu';

interface MeetingActionsProps {
  recording: Recording;
  page: Page;
  onSummarize(): void;
}

/** The header's share button and menu. */
export function MeetingActions({ recording, page, onSummarize }: MeetingActionsProps): ReactElement {
  const runOperation = useRunOperation();
  const { isConfigured } = useAiSource();
  const [isSharing, setIsSharing] = useState(false);
  const hasSummary = recording.summary !== '';
  const { openMenu, menuSheet } = usePageMenu({
    onTrashed: goBack,
    getExtraItems: () => [
      { title: 'Open page', icon: 'file-document-outline', onPress: () => openPage(page.id) },
      hasSummary && isConfigured && { title: 'Summarize again', icon: 'creation-outline', onPress: onSummarize },
    ],
  });

  function shareText(text: string): void {
    const title = getPageTitle(page);
    runOperation(({ platform }) => platform.shareSheet.shareText({ title, text: `${title}\n\n${text}` }));
  }

  return (
    <>
      <IconButton
        icon="export-variant"
        label="Share"
        disabled={recording.transcript === ''}
        onPress={() => setIsSharing(true)}
      />
      <IconButton icon="dots-horizontal" label="Meeting actions" onPress={() => openMenu(page)} />
      {menuSheet}
      {isSharing && (
        <MenuSheet
          title="Share"
          items={[
            hasSummary && {
              title: 'Summary and action items',
              icon: 'format-list-checks',
              onPress: () => shareText(formatMeetingSummary(recording)),
            },
            { title: 'Full transcript', icon: 'text', onPress: () => shareText(formatTimedTranscript(recording)) },
          ]}
          onClose={() => setIsSharing(false)}
        />
      )}
    </>
  );
}
