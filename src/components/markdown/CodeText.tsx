import { useMemo, type ReactElement } from 'react';
import { Text } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { highlightCode } from '../../domain/blocks/highlightCode';
import { useBlockTypography } from './blockTypography';
import { PressableWords } from './PressableWords';

interface CodeTextProps {
  code: string;
  language: string;
  onPressOffset?(offset: number): void;
}

const scopeColors: Record<string, ColorName> = {
  keyword: 'violet',
  literal: 'violet',
  title: 'blue',
  name: 'blue',
  attr: 'blue',
  section: 'blue',
  string: 'green',
  regexp: 'green',
  addition: 'green',
  number: 'amber',
  symbol: 'amber',
  built_in: 'teal',
  type: 'teal',
  attribute: 'teal',
  variable: 'rose',
  deletion: 'rose',
  comment: 'textSecondary',
  meta: 'textSecondary',
};

export function CodeText({ code, language, onPressOffset }: CodeTextProps): ReactElement {
  const colors = useColors();
  const tokens = useMemo(() => highlightCode(code, language), [code, language]);
  let end = 0;
  return (
    <Text style={useBlockTypography('code').style}>
      {tokens.map(({ text, scope }, index) => {
        end += text.length;
        return (
          <Text key={index} style={{ color: colors[scopeColors[scope] ?? 'text'] }}>
            <PressableWords text={text} start={end - text.length} onPressOffset={onPressOffset} />
          </Text>
        );
      })}
    </Text>
  );
}
