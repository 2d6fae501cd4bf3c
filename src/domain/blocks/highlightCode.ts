import { once } from 'es-toolkit';
import { common, createLowlight } from 'lowlight';

export interface CodeToken {
  text: string;
  /** The highlight.js scope, such as `keyword`. Empty for plain text. */
  scope: string;
}

type SyntaxNode = ReturnType<ReturnType<typeof createLowlight>['highlight']>['children'][number];

/** Longer code stays plain, because highlighting it would block the JavaScript thread. */
const MAX_HIGHLIGHTED_LENGTH = 10_000;

/** The languages that the picker offers. An imported alias, such as `py`, is highlighted too. */
export const codeLanguageLabels = new Map(
  Object.entries({
    '': 'Plain text',
    c: 'C',
    csharp: 'C#',
    cpp: 'C++',
    css: 'CSS',
    go: 'Go',
    xml: 'HTML and XML',
    java: 'Java',
    javascript: 'JavaScript',
    json: 'JSON',
    kotlin: 'Kotlin',
    markdown: 'Markdown',
    php: 'PHP',
    python: 'Python',
    r: 'R',
    ruby: 'Ruby',
    rust: 'Rust',
    bash: 'Shell',
    sql: 'SQL',
    swift: 'Swift',
    typescript: 'TypeScript',
    yaml: 'YAML',
  }),
);

const getHighlighter = once(() => createLowlight(common));

function flattenNodes(nodes: readonly SyntaxNode[], scope: string): CodeToken[] {
  return nodes.flatMap(node => {
    if (node.type === 'text') return { text: node.value, scope };
    if (node.type !== 'element') return [];
    return flattenNodes(node.children, /hljs-([\w-]+)/.exec(String(node.properties.className))?.[1] ?? scope);
  });
}

export function highlightCode(code: string, language: string): CodeToken[] {
  const isPlain = language === '' || code.length > MAX_HIGHLIGHTED_LENGTH || !getHighlighter().registered(language);
  return isPlain ? [{ text: code, scope: '' }] : flattenNodes(getHighlighter().highlight(language, code).children, '');
}
