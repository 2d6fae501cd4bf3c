import { useState, type ReactElement } from 'react';
import { AiSourceList } from '../../components/ai/AiSourceList';
import { ListGroup, ListRow, MenuSheet, Screen } from '../../components/common';
import type { AiSettings } from '../../domain/ai/aiSettings';
import { formatCount } from '../../domain/text/formatCount';
import { useAiSettings } from '../../hooks/ai/useAiSource';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { updateAiSettings } from '../../services/ai/aiSettingsStore';

const TIMEOUT_OPTIONS_SECONDS = [15, 30, 60, 120, 300, 600];

function formatTimeout(seconds: number): string {
  return seconds < 60 ? formatCount(seconds, 'second') : formatCount(seconds / 60, 'minute');
}

export function AiSettingsScreen(): ReactElement {
  const settings = useAiSettings();
  const runOperation = useRunOperation();
  const [isChoosingTimeout, setIsChoosingTimeout] = useState(false);

  function changeAiSettings(changes: Partial<AiSettings>): void {
    runOperation(workspace => updateAiSettings(workspace, () => changes));
  }

  return (
    <Screen title="AI providers and keys" subtitle="Keys stay on this device and go only to their provider.">
      <AiSourceList />
      {settings && (
        <ListGroup>
          <ListRow
            icon="timer-sand"
            title="Time limit"
            value={formatTimeout(settings.timeoutSeconds)}
            onPress={() => setIsChoosingTimeout(true)}
          />
          {settings.sourceId !== null && (
            <ListRow
              isDestructive
              icon="power"
              title="Turn AI off"
              onPress={() => changeAiSettings({ sourceId: null })}
            />
          )}
        </ListGroup>
      )}
      {isChoosingTimeout && (
        <MenuSheet
          title="Time limit"
          footnote="How long to wait while a provider sends nothing. An answer that keeps arriving is never cut short."
          items={TIMEOUT_OPTIONS_SECONDS.map(timeoutSeconds => ({
            title: formatTimeout(timeoutSeconds),
            isChecked: timeoutSeconds === settings?.timeoutSeconds,
            onPress: () => changeAiSettings({ timeoutSeconds }),
          }))}
          onClose={() => setIsChoosingTimeout(false)}
        />
      )}
    </Screen>
  );
}
