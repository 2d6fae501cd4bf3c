import type { ReactElement } from 'react';
import type { Language } from '../../domain/translator/languages';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { openScreen } from '../../navigation/navigator';
import { startPageTranslation } from '../../services/translator/translatorCommands';
import { LanguageSheet } from './LanguageSheet';

interface TranslatePageSheetProps {
  pageId: string;
  onClose(): void;
}

/** Asks for a language, then starts and shows the job that translates the page. */
export function TranslatePageSheet({ pageId, onClose }: TranslatePageSheetProps): ReactElement {
  const runOperation = useRunOperation();

  function startTranslation(language: Language): void {
    runOperation(async workspace =>
      openScreen('Job', { jobId: await startPageTranslation(workspace, pageId, language) }),
    );
  }

  return (
    <LanguageSheet title="Translate page to" selectedLanguage={null} onSelect={startTranslation} onClose={onClose} />
  );
}
