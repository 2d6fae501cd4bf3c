import { useMemo, useState, type ReactElement } from 'react';
import { TypedTextField } from '../../components/ai/TypedTextField';
import { CheckButton, CoachSuggestions } from '../../components/coach/CoachSuggestions';
import { ReadabilityCard } from '../../components/coach/ReadabilityCard';
import { ButtonRow, Screen } from '../../components/common';
import { PagePickerSheet } from '../../components/pages/PagePickerSheet';
import { SaveAsPageButton } from '../../components/pages/SaveAsPageButton';
import { getInlinePlainText } from '../../domain/inline/parseInline';
import { getTypedTextError, MAX_TYPED_TEXT_LENGTH } from '../../domain/text/typedTextLimit';
import { useTypedTextCoach } from '../../hooks/coach/useTypedTextCoach';
import { useDebouncedValue } from '../../hooks/core/useDebouncedValue';
import { openScreen } from '../../navigation/navigator';
import { saveTextAsPage } from '../../services/coach/coachedPage';

const MEASURE_DELAY_MS = 250;

export function CoachScreen(): ReactElement {
  const { coach, isLoaded, text, editText } = useTypedTextCoach();
  const [isPickingPage, setIsPickingPage] = useState(false);
  const measuredText = useDebouncedValue(text.slice(0, MAX_TYPED_TEXT_LENGTH), MEASURE_DELAY_MS);
  const plainText = useMemo(() => measuredText.split('\n').map(getInlinePlainText).join('\n'), [measuredText]);
  const hasText = text.trim() !== '';
  const isWithinLimit = !getTypedTextError(text);

  const footer = (
    <ButtonRow>
      <SaveAsPageButton
        variant="secondary"
        disabled={!hasText}
        createPage={workspace => saveTextAsPage(workspace, text)}
      />
      <CheckButton coach={coach} hasValidText={hasText && isWithinLimit} />
    </ButtonRow>
  );

  if (!isLoaded) return <Screen title="Writing Coach" />;
  return (
    <Screen title="Writing Coach" footer={footer}>
      <TypedTextField
        label="Your text"
        placeholder="Type or paste a draft"
        text={text}
        onEdit={editText}
        onPickPage={() => setIsPickingPage(true)}
      />
      <CoachSuggestions coach={coach} />
      {isWithinLimit && <ReadabilityCard plainText={plainText} />}
      {isPickingPage && (
        <PagePickerSheet
          title="Coach a page"
          onSelect={({ id }) => openScreen('PageCoach', { pageId: id })}
          onClose={() => setIsPickingPage(false)}
        />
      )}
    </Screen>
  );
}
