// build.js replaces these names with strings.

declare const PDF_WORKER_SOURCE: string;
declare const OCR_WORKER_SOURCE: string;
declare const OCR_LANGUAGE_BASE64: string;

declare module '*.css';
