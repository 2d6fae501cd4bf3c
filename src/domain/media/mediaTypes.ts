import type { Media } from '../records/recordTypes';
import { getFileExtension } from './fileNames';

export type MediaKind = Media['kind'];

interface NamedFile {
  name: string;
  mime: string;
}

const mimesByExtension = new Map(
  Object.entries({
    jpg: 'image/jpeg',
    jpeg: 'image/jpeg',
    png: 'image/png',
    gif: 'image/gif',
    webp: 'image/webp',
    heic: 'image/heic',
    avif: 'image/avif',
    bmp: 'image/bmp',
    svg: 'image/svg+xml',
    mp3: 'audio/mpeg',
    m4a: 'audio/mp4',
    aac: 'audio/aac',
    wav: 'audio/wav',
    flac: 'audio/flac',
    ogg: 'audio/ogg',
    mp4: 'video/mp4',
    mov: 'video/quicktime',
    webm: 'video/webm',
    mkv: 'video/x-matroska',
    pdf: 'application/pdf',
  }),
);

function getKindOfMime(mime: string): MediaKind | null {
  if (mime === 'application/pdf') return 'pdf';
  return (['image', 'audio', 'video'] as const).find(kind => mime.startsWith(`${kind}/`)) ?? null;
}

/** Archives and some document providers declare no media type, so the extension decides for them. */
export function getMediaMime({ name, mime }: NamedFile): string {
  return getKindOfMime(mime) ? mime : (mimesByExtension.get(getFileExtension(name)) ?? mime);
}

/** Returns null for a file that no block can show. */
export function getMediaKind(file: NamedFile): MediaKind | null {
  return getKindOfMime(getMediaMime(file));
}

/** The name keeps an extension, because the iOS player chooses its decoder by it. */
export function getStoredName({ id, fileName, mime }: Pick<Media, 'id' | 'fileName' | 'mime'>): string {
  const [extension = getFileExtension(fileName)] = [...mimesByExtension].find(([, type]) => type === mime) ?? [];
  return extension === '' ? id : `${id}.${extension}`;
}
