import type { ReactElement, ReactNode } from 'react';
import { useAiSource } from '../../hooks/ai/useAiSource';
import { openScreen } from '../../navigation/navigator';
import { Banner, EmptyState, ListSkeleton } from '../common';

interface SetUpAiProps {
  /** One sentence on what the tool does once AI is set up. */
  message: string;
}

export function openAiSettings(): void {
  openScreen('AiSettings');
}

const setUpAction = { label: 'Set up AI', onPress: openAiSettings };

/** Replaces a tool that cannot work without an AI source. In a sheet, pass an `onSetUp` that closes it first. */
export function SetUpAiState({ message, onSetUp = openAiSettings }: SetUpAiProps & { onSetUp?(): void }): ReactElement {
  return (
    <EmptyState
      icon="creation-outline"
      tone="violet"
      title="This tool needs AI"
      message={message}
      action={{ ...setUpAction, onPress: onSetUp }}
    />
  );
}

/** For a screen that partly works without an AI source. Renders nothing once a source is set. */
export function SetUpAiBanner({ message }: SetUpAiProps): ReactElement | null {
  const { isLoaded, isConfigured } = useAiSource();
  if (!isLoaded || isConfigured) return null;
  return <Banner tone="violet" icon="creation-outline" message={message} action={setUpAction} />;
}

export function RequireAiSource({ message, children }: SetUpAiProps & { children: ReactNode }): ReactNode {
  const { isLoaded, isConfigured } = useAiSource();
  if (!isLoaded) return <ListSkeleton />;
  return isConfigured ? children : <SetUpAiState message={message} />;
}
