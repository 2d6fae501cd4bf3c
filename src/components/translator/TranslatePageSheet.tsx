import type { ReactElement } from 'react';
import type { Page } from '../../domain/records/recordTypes';
import type { Language } from '../../domain/translator/languages';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { openScreen } from '../../navigation/navigator';
import { startPageTranslation } from '../../services/translator/translatorCommands';
import { LanguageSheet } from './LanguageSheet';

interface TranslatePageSheetProps {
  page: Pick<Page, 'id' | 'title'>;
  onClose(): void;
}

/** Asks for a language, then starts and shows the job that translates `page`. */
export function TranslatePageSheet({ page, onClose }: TranslatePageSheetProps): ReactElement {
  const runOperation = useRunOperation();

  function startTranslation(language: Language): void {
    runOperation(async workspace =>
      openScreen('Job', { jobId: await startPageTranslation(workspace, page, language) }),
    );
  }

  return (
    <LanguageSheet title="Translate page to" selectedLanguage={null} onSelect={startTranslation} onClose={onClose} />
  );
}
