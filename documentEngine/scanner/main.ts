import type { ScannerEngineMethods } from '../../src/domain/documents/scannerProtocol';
import { connectToApp } from '../connectToApp';
import { cropPhoto, preparePhoto } from './photos';
import { recognizeParagraphs } from './recognizeParagraphs';

connectToApp({ preparePhoto, cropPhoto, recognizeParagraphs } satisfies ScannerEngineMethods);
