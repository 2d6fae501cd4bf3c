import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { BlockFields } from '../../domain/blocks/blockDrafts';
import { escapeInline } from '../../domain/inline/parseInline';
import { sanitizeFileName } from '../../domain/media/fileNames';
import { getPageTitle } from '../../domain/pages/pageText';
import type { Project } from '../../domain/writing/project';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { listChapterPages } from '../../storage/writing/projectRepository';
import { formatBlocksAsMarkdown } from '../pages/markdownPages';
import { getAccountTemporaryDirectory } from '../workspace/accountDirectories';
import type { Workspace } from '../workspace/Workspace';

function buildHeading(title: string): BlockFields {
  return { type: 'h1', content: { text: escapeInline(title) } };
}

/** Returns the chapters as they read now, in outline order, with footnotes numbered through the whole text. */
async function formatManuscript(workspace: Workspace, project: Project): Promise<string> {
  const sections = [[buildHeading(project.title)]];
  for (const page of await listChapterPages(workspace.database, project)) {
    sections.push([buildHeading(getPageTitle(page))], await listPageBlocks(workspace.database, page.id));
  }
  return `${await formatBlocksAsMarkdown(workspace, sections.flat())}\n`;
}

/** Opens the share sheet with the manuscript as one Markdown file. */
export async function shareManuscript(workspace: Workspace, project: Project): Promise<void> {
  const { files, shareSheet } = workspace.platform;
  const directory = `${getAccountTemporaryDirectory(workspace)}/manuscripts`;
  const name = sanitizeFileName(`${project.title}.md`);
  const path = `${directory}/${name}`;
  await files.createDirectory(directory);
  await files.writeBytes(path, utf8fromString(await formatManuscript(workspace, project)));
  await shareSheet.shareFile({ path, name, mime: 'text/markdown' });
}
