import { uniq } from 'es-toolkit';
import { getBlockPlainText, listBlockLinks, listBlockTags } from '../blocks/blockText';
import { findSplitIndex } from '../text/findSplitIndex';
import type { PassageAnchor, PassageDraft, TextSource } from './passageTypes';
import { listTagAncestry } from './tagPaths';

/** Sources are grouped up to this total length of stored content. */
const MAX_GROUP_LENGTH = 1000;
const MAX_PASSAGE_LENGTH = 1500;

export interface SourceGroup {
  /** Equal keys mean equal passages, so only groups with a new key are parsed. */
  key: string;
  sources: [TextSource, ...TextSource[]];
  contentLength: number;
}

function canJoinGroup({ sources: [firstSource], contentLength }: SourceGroup, source: TextSource): boolean {
  return (
    source.kind === firstSource.kind &&
    source.pdfPageNumber === firstSource.pdfPageNumber &&
    !/^(?:h\d|pdfPage)$/.test(source.format) &&
    contentLength + source.content.length <= MAX_GROUP_LENGTH
  );
}

/** Groups a page's `sources` without parsing them. A heading or a PDF page starts a new group. */
export function groupSources(sources: readonly TextSource[]): SourceGroup[] {
  const groups: SourceGroup[] = [];
  for (const source of sources) {
    const group = groups.at(-1);
    if (group && canJoinGroup(group, source)) {
      group.key += ` ${source.version}`;
      group.sources.push(source);
      group.contentLength += source.content.length;
    } else {
      const key = `${source.kind} ${source.position} ${source.version}`;
      groups.push({ key, sources: [source], contentLength: source.content.length });
    }
  }
  return groups;
}

function parseSource({ format, content, blockId }: TextSource): Pick<PassageDraft, 'text' | 'links' | 'tags'> {
  if (format === 'plain' || format === 'pdfPage') return { text: content, links: [], tags: [] };
  if (format === 'tags') {
    const tags: string[] = JSON.parse(content);
    return { text: tags.map(tag => `#${tag}`).join(' '), links: [], tags };
  }
  const block = { type: format, content: JSON.parse(content) };
  const links = listBlockLinks(block).map(link => ({ ...link, blockId }));
  return { text: getBlockPlainText(block), links, tags: listBlockTags(block) };
}

/** Returns the end of the passage that starts at `startIndex`: after a line, sentence or word, in parts of even length. */
function findPassageEnd(text: string, startIndex: number): number {
  const remainingLength = text.length - startIndex;
  if (remainingLength <= MAX_PASSAGE_LENGTH) return text.length;
  const partLength = Math.ceil(remainingLength / Math.ceil(remainingLength / MAX_PASSAGE_LENGTH));
  return startIndex + findSplitIndex(text.slice(startIndex), partLength);
}

/** Returns one passage for `group`, several when its text is long, or none when it is blank. */
export function buildPassages({ key, sources }: SourceGroup): PassageDraft[] {
  const { kind, position, pdfPageNumber, blockId } = sources[0];
  const parsedSources = sources.map(source => ({ ...parseSource(source), blockId: source.blockId }));
  const links = parsedSources.flatMap(source => source.links);
  const tags = uniq(parsedSources.flatMap(source => source.tags).flatMap(listTagAncestry));

  const anchors: PassageAnchor[] = [];
  let text = '';
  for (const source of parsedSources.filter(candidate => candidate.text.trim() !== '')) {
    if (text !== '') text += '\n';
    anchors.push([text.length, source.blockId]);
    text += source.text.trim().normalize('NFC');
  }
  if (text === '' && links.length === 0) return [];

  const sharedFields = { sourceKey: key, kind, position, pdfPageNumber };
  let endIndex = findPassageEnd(text, 0);
  const passages: PassageDraft[] = [{ ...sharedFields, text: text.slice(0, endIndex), anchors, links, tags }];
  // Only a group of one source exceeds MAX_PASSAGE_LENGTH, so every further part belongs to that source.
  while (endIndex < text.length) {
    const startIndex = endIndex;
    endIndex = findPassageEnd(text, startIndex);
    passages.push({
      ...sharedFields,
      text: text.slice(startIndex, endIndex),
      anchors: [[0, blockId]],
      links: [],
      tags: [],
    });
  }
  return passages;
}
