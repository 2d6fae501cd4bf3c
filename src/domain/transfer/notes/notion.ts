import { DEFAULT_CALLOUT_VARIANT } from '../../markdown/blockSyntax';
import { prefixLines } from '../../markdown/joinOutline';
import { removeFileExtension } from '../../media/fileNames';

/** Exports before 2020 join the id with a hyphen, and write it as a UUID. */
const ID_SUFFIX_PATTERN = /[ -]([\da-f]{32}|[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})(?:_all)?$/;
const TITLE_PATTERN = /^\s*# (.*)\n*/;
const CALLOUT_PATTERN = /^( *)<aside>\s*\n([^]*?)\n *<\/aside>/gm;
const PAGE_URL_PATTERN =
  /\]\(https:\/\/(?:www\.notion\.so|app\.notion\.com)\/[^\s)?#]*([\da-f]{32})(?:[?#][^\s)]*)?\)/g;
const RELATION_TARGET_PATTERN = / \(\S*[\da-f]{32}(?:\.md|\.csv|\?pvs=\d+)?\)/g;
const RELATION_PATTERN = /(^[^:\n]+: |, )(.{1,200}?) \((\S*[\da-f]{32}(?:\.md|\?pvs=\d+))\)/gm;

export function findNotionId(path: string): string | undefined {
  return ID_SUFFIX_PATTERN.exec(removeFileExtension(path))?.[1]?.replaceAll('-', '');
}

export function removeNotionId(stem: string): string {
  return stem.replace(ID_SUFFIX_PATTERN, '');
}

/** Returns the path of a view's CSV for the `_all.csv` that holds every row and property. Other paths are unchanged. */
export function getViewCsvPath(path: string): string {
  return findNotionId(path) ? path.replace(/_all\.csv$/, '.csv') : path;
}

/** Returns the directories that can hold the sub-pages of the file at `path`, most specific first. */
export function listSubPageDirectories(path: string): string[] {
  const stem = removeFileExtension(path);
  const id = findNotionId(path);
  if (!id) return [stem];
  const plainStem = removeNotionId(stem);
  return [stem, `${plainStem} ${id.slice(0, 4)}-${id.slice(-4)}`, plainStem, plainStem.trimEnd()];
}

/** The first heading is the whole title, which the file name truncates. */
export function splitNotionTitle(text: string): { title: string | undefined; body: string } {
  const [heading = '', title] = TITLE_PATTERN.exec(text) ?? [];
  return { title: title?.trim(), body: text.slice(heading.length) };
}

export function convertNotionCallouts(markdown: string): string {
  return markdown.replace(CALLOUT_PATTERN, (_match, indent: string, content: string) => {
    // The callout's emoji is a paragraph of its own.
    const text = content
      .replaceAll(`\n${indent}`, '\n')
      .trim()
      .replace(/^(\S{1,4})\n\n/, '$1 ');
    return prefixLines(`[!${DEFAULT_CALLOUT_VARIANT}] ${text}`, `${indent}> `);
  });
}

/** Rewrites the web addresses of pages that `isImported` as relative links. */
export function localizeNotionUrls(markdown: string, isImported: (notionId: string) => boolean): string {
  return markdown.replace(PAGE_URL_PATTERN, (link, id: string) => (isImported(id) ? `](page-${id}.md)` : link));
}

/** Rewrites the relations in a row's property lines, which are its first paragraph, as links. */
export function linkRelations(body: string): string {
  return body.replace(/^(?:.+\n?)+/, propertyLines => propertyLines.replace(RELATION_PATTERN, '$1[$2]($3)'));
}

/** Reduces a relation cell, `Title (Title%20id.md)`, to its titles. */
export function removeRelationTargets(cell: string): string {
  return cell.replace(RELATION_TARGET_PATTERN, '');
}

/** Returns `path` without the ids and the export directory that Notion adds. */
export function formatDisplayPath(path: string): string {
  return path.replace(/^Export-[\da-f-]{36}\/| [\da-f]{32}(?:_all)?/g, '');
}
