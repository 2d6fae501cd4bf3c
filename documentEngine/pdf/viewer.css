@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

body {
  margin: 0;
  -webkit-tap-highlight-color: transparent;
}

.scrollContainer {
  position: absolute;
  inset: 0;
  overflow: auto;
  touch-action: pan-x pan-y;
}

.highlightLayer {
  position: absolute;
  inset: 0;
  mix-blend-mode: multiply;
  pointer-events: none;
}

.highlightLayer > div {
  position: absolute;
  border-radius: 2px;
}
