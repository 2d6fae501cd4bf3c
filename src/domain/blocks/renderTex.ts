import { once } from 'es-toolkit';
import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html.js';
import { AmsConfiguration } from 'mathjax-full/js/input/tex/ams/AmsConfiguration.js';
import { BoldsymbolConfiguration } from 'mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import { MhchemConfiguration } from 'mathjax-full/js/input/tex/mhchem/MhchemConfiguration.js';
import { TeX } from 'mathjax-full/js/input/tex.js';
import { mathjax } from 'mathjax-full/js/mathjax.js';
import { SVG } from 'mathjax-full/js/output/svg.js';

/** Dimensions are in em. `depth` is the extent below the baseline. */
export type RenderedTex = { xml: string; width: number; height: number; depth: number } | { errorMessage: string };

const MAX_TEX_LENGTH = 5000;
const VIEW_BOX_UNITS_PER_EM = 1000;

const getRenderer = once(() => {
  const adaptor = liteAdaptor();
  RegisterHTMLHandler(adaptor);
  const input = new TeX({
    packages: ['base', AmsConfiguration.name, BoldsymbolConfiguration.name, MhchemConfiguration.name],
    formatError(_input: unknown, { message }: { message: string }): never {
      throw new Error(message);
    },
  });
  const mathDocument = mathjax.document('', { InputJax: input, OutputJax: new SVG({ fontCache: 'none' }) });
  return { adaptor, input, mathDocument };
});

/** MathJax lays out `\tag` against a container's width, which a standalone SVG lacks, so the tag becomes text. */
function inlineTags(tex: string): string {
  return tex.replace(/\\tag\{([^{}]*)\}/g, '\\qquad\\text{($1)}');
}

export function renderTex(tex: string, isDisplay: boolean): RenderedTex {
  if (tex.length > MAX_TEX_LENGTH) return { errorMessage: 'This formula is too long to draw.' };
  const { adaptor, input, mathDocument } = getRenderer();
  try {
    // Without a reset, rendering a `\label` again is an error.
    input.reset();
    const svg = adaptor.firstChild(mathDocument.convert(inlineTags(tex), { display: isDisplay })) as LiteElement;
    const viewBox = String(adaptor.getAttribute(svg, 'viewBox'));
    const [, top = 0, width = 0, height = 0] = viewBox.split(' ').map(value => Number(value) / VIEW_BOX_UNITS_PER_EM);
    const shapes = adaptor.innerHTML(svg).replace(/ data-[\w-]+="[^"]*"/g, '');
    return { xml: `<svg viewBox="${viewBox}">${shapes}</svg>`, width, height, depth: height + top };
  } catch (error) {
    return { errorMessage: error instanceof Error ? error.message : String(error) };
  }
}
