import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { AiTaskStatus } from '../../components/ai/AiTaskStatus';
import { RequireAiSource } from '../../components/ai/SetUpAi';
import { TypedTextField } from '../../components/ai/TypedTextField';
import { Button, ListGroup, Screen } from '../../components/common';
import { JobResultRow } from '../../components/jobs/JobRow';
import { PagePickerSheet } from '../../components/pages/PagePickerSheet';
import { SaveAsPageButton } from '../../components/pages/SaveAsPageButton';
import { LanguageBar } from '../../components/translator/LanguageBar';
import { TranslatePageSheet } from '../../components/translator/TranslatePageSheet';
import { TranslationCard } from '../../components/translator/TranslationCard';
import { getTypedTextError } from '../../domain/text/typedTextLimit';
import { useAiSource } from '../../hooks/ai/useAiSource';
import { useJobs } from '../../hooks/jobs/useJobs';
import { useTranslator } from '../../hooks/translator/useTranslator';
import { saveTranslationAsPage } from '../../services/translator/translatorCommands';

const MAX_LISTED_JOB_COUNT = 5;

export function TranslatorScreen(): ReactElement {
  const { draft, isLoaded, getDraft, updateDraft, task, translation, partialText } = useTranslator();
  const { isConfigured } = useAiSource();
  const jobs = useJobs({ type: 'translation', limit: MAX_LISTED_JOB_COUNT }).data ?? [];
  const [isPickingPage, setIsPickingPage] = useState(false);
  const [pickedPageId, setPickedPageId] = useState<string | null>(null);
  const translatedText = translation?.text ?? partialText;
  const hasValidText = draft.sourceText.trim() !== '' && !getTypedTextError(draft.sourceText);

  function startTranslation(): void {
    Keyboard.dismiss();
    task.startTask();
  }

  const mainButton = translation ? (
    <SaveAsPageButton createPage={workspace => saveTranslationAsPage(workspace, translation)} />
  ) : (
    <Button label="Translate" disabled={!hasValidText || task.state.status === 'running'} onPress={startTranslation} />
  );

  if (!isLoaded) return <Screen title="Translator" />;
  return (
    <Screen title="Translator" footer={isConfigured && mainButton}>
      <RequireAiSource message="Translate text or a whole page between twenty languages.">
        <LanguageBar draft={draft} onChange={updateDraft} />
        <TypedTextField
          label="Text to translate"
          placeholder="Type or paste in any language"
          text={draft.sourceText}
          onEdit={getNewText => updateDraft({ sourceText: getNewText(getDraft().sourceText) })}
          onPickPage={() => setIsPickingPage(true)}
        />
        <AiTaskStatus task={task} label="Translating" />
        {translatedText !== '' && (
          <TranslationCard text={translatedText} language={draft.targetLanguage} isComplete={translation !== null} />
        )}
        {jobs.length > 0 && (
          <ListGroup label="Page translations">
            {jobs.map(job => (
              <JobResultRow key={job.id} job={job} />
            ))}
          </ListGroup>
        )}
      </RequireAiSource>
      {isPickingPage && (
        <PagePickerSheet
          title="Translate a page"
          onSelect={({ id }) => setPickedPageId(id)}
          onClose={() => setIsPickingPage(false)}
        />
      )}
      {pickedPageId !== null && <TranslatePageSheet pageId={pickedPageId} onClose={() => setPickedPageId(null)} />}
    </Screen>
  );
}
