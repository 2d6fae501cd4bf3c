import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { MAX_MEDIA_BYTES } from '../../constants/limits';
import { useWorkspace } from '../../context/WorkspaceContext';
import { getUserMessage } from '../../domain/errors';
import { parsePodcastAddress } from '../../domain/podcasts/podcastUrls';
import { showErrorToast } from '../../hooks/core/toasts';
import { openScreen } from '../../navigation/navigator';
import { findAudioEpisode } from '../../services/podcasts/podcastAddresses';
import { startEpisodeSummary, startFileSummary } from '../../services/podcasts/startPodcastSummary';
import type { Workspace } from '../../services/workspace/Workspace';
import { Button, Card, TextField } from '../common';

async function openAddress(workspace: Workspace, address: string): Promise<void> {
  const url = parsePodcastAddress(address);
  const episode = await findAudioEpisode(workspace, url);
  if (episode) openScreen('Job', { jobId: await startEpisodeSummary(workspace, episode) });
  else openScreen('PodcastEpisodes', { feedUrl: url });
}

async function pickAudioFile(workspace: Workspace): Promise<void> {
  const [file] = await workspace.platform.pickers.pickDocuments({ types: ['audio'], maxBytes: MAX_MEDIA_BYTES });
  if (file) openScreen('Job', { jobId: await startFileSummary(workspace, file) });
}

export function PodcastSourceForm(): ReactElement {
  const workspace = useWorkspace();
  const [address, setAddress] = useState('');
  const submission = useMutation({ mutationFn: () => openAddress(workspace, address) });
  const fileImport = useMutation({ mutationFn: () => pickAudioFile(workspace), onError: showErrorToast });

  function changeAddress(text: string): void {
    setAddress(text);
    if (submission.isError) submission.reset();
  }

  function submitAddress(): void {
    if (!submission.isPending) submission.mutate();
  }

  return (
    <Card>
      <TextField
        label="Feed or audio address"
        placeholder="example.com/show.rss"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        value={address}
        onChangeText={changeAddress}
        onSubmitEditing={submitAddress}
        errorMessage={submission.error ? getUserMessage(submission.error) : undefined}
      />
      <Button label="Continue" isLoading={submission.isPending} onPress={submitAddress} />
      <Button
        variant="secondary"
        icon="file-music-outline"
        label="Choose an audio file"
        isLoading={fileImport.isPending}
        onPress={fileImport.mutate}
      />
    </Card>
  );
}
