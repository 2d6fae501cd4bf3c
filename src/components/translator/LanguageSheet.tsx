import type { ReactElement } from 'react';
import { spacing } from '../../constants/theme';
import { languages, nativeLanguageNames, type Language } from '../../domain/translator/languages';
import { ListGroup, ListRow, Sheet, useSheet } from '../common';

interface LanguageSheetProps {
  title: string;
  selectedLanguage: Language | null;
  /** Runs after the sheet has closed. */
  onSelect(language: Language): void;
  /** Adds the choice "Detect language". */
  onDetect?(): void;
  onClose(): void;
}

export function LanguageSheet({
  title,
  selectedLanguage,
  onSelect,
  onDetect,
  onClose,
}: LanguageSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  return (
    <Sheet sheet={sheet} title={title} isTall>
      <ListGroup dividerInset={spacing.lg}>
        {onDetect && (
          <ListRow
            title="Detect language"
            isChecked={selectedLanguage === null}
            onPress={() => sheet.close(onDetect)}
          />
        )}
        {languages.map(language => (
          <ListRow
            key={language}
            title={language}
            value={language === 'English' ? undefined : nativeLanguageNames[language]}
            isChecked={language === selectedLanguage}
            onPress={() => sheet.close(() => onSelect(language))}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
