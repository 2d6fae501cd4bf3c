import { addDays } from '../dates/addDays';
import type { RecordChange } from '../records/recordChanges';
import { buildSamplePage, deriveSampleId, type SamplePage, type SamplePart } from './samplePages';
import { TASKS_TITLE } from './tasksSample';

const OVERVIEW_TITLE = 'Energy storage';

function buildOverviewMarkdown(today: string): string {
  return `
> [!tip] This is a sample. Tap any line to edit it, type / for a new block, and remove the samples in Settings when you are done.

Solar panels produce the most at noon, and people use the most after sunset. These notes ask one question: **what is the cheapest way to carry a town through the night?**

## The answer so far

- For up to about four hours, [[Lithium-ion batteries]] are hard to beat.
- For a whole night, [[Pumped hydro]] can cost less, *if* there is a hill.
  - A bigger reservoir is cheap. A bigger battery is nearly a second battery.
- Either way, [[Round-trip efficiency]] sets ==the smallest price gap worth storing for==.

## Next steps

- [x] Work out how much water one night takes
- [ ] Reread the notes on cell chemistry 📅 ${today}
- [ ] Find a year of hourly power prices 📅 ${addDays(today, 2)}

> [!schedule] Review the storage briefing
> ${addDays(today, 6)} – ${addDays(today, 6)}

- ▸ Questions for later
  - How much of the evening peak could simply move to midday?
  - What covers a windless week in winter?

---
`;
}

const PUMPED_HYDRO_MARKDOWN = `
Two reservoirs, one above the other, and a machine that is both pump and turbine. #energy/hydro

1. When power is cheap, pump water uphill.
2. Leave it there. Little is lost while it waits.
3. When power is scarce, let it fall through the turbine.

# How much water?

The energy recovered depends on the volume $V$, the drop $h$ and the turbine’s efficiency $\\eta$:

$$
E = \\eta \\, \\rho \\, g \\, h \\, V
$$

One cubic metre falling 400 metres gives about one kilowatt-hour.[^1]

\`\`\`python
def get_volume_m3(energy_kwh, drop_m):
    joules = energy_kwh * 3.6e6
    per_m3 = 1000 * 9.81 * drop_m
    return joules / (0.9 * per_m3)
\`\`\`

A gigawatt-hour therefore takes about a million cubic metres: a lake of ten hectares, ten metres deep.

> Gravity is a weak battery, but water is a very cheap one.

The catch is geography. [[Lithium-ion batteries]] fit on any spare field; a reservoir needs the right hill and years of permits.

[^1]: 1,000 kg × 9.81 m/s² × 400 m is 3.9 MJ, or 1.09 kWh. A turbine that is 90% efficient returns 0.98 kWh.
`;

const BATTERIES_MARKDOWN = `
Batteries respond in a fraction of a second and can stand almost anywhere. Their weakness is duration: each extra hour means buying more cells. #energy/batteries

## Two chemistries

| | LFP | NMC |
| --- | --- | --- |
| Cathode | Iron phosphate | Nickel, manganese, cobalt |
| Weight | Heavier | Lighter |
| Cycle life | Longer | Shorter |
| Typical use | Grid storage | Long-range cars |

Weight hardly matters for a container on a concrete pad, so most new grid projects choose **LFP**.

### What wears a cell out

- Heat
- Long periods at full charge
- Fast charging in the cold

> [!warning] Compare prices for the *installed system*. Inverters, cooling and the grid connection can cost as much as the cells.

Batteries give back more of what they take in than [[Pumped hydro]] does; see [[Round-trip efficiency]].
`;

const EFFICIENCY_MARKDOWN = `
The share of stored energy that comes back out. If power is bought at price $p$ and the efficiency is $\\eta$, selling only breaks even above $p / \\eta$. #energy/economics

| Store | Rough efficiency | Break-even after buying at 40 |
| --- | --- | --- |
| [[Lithium-ion batteries]] | 88% | 45 |
| [[Pumped hydro]] | 78% | 51 |
| Hydrogen | 35% | 114 |

Efficiency matters less as midday power gets cheaper. When charging is nearly free, ==the cost of the container decides==, and that is the argument in [[Energy storage]].

> [!bookmark] [Grid energy storage](https://en.wikipedia.org/wiki/Grid_energy_storage)
`;

function buildResearchChanges(today: string): RecordChange[] {
  const parentId = deriveSampleId(OVERVIEW_TITLE);
  const pages: SamplePage[] = [
    {
      title: OVERVIEW_TITLE,
      icon: 'book-open-page-variant-outline',
      order: 1,
      tags: ['energy'],
      markdown: buildOverviewMarkdown(today),
      extraBlocks: [{ type: 'embed', content: { pageId: deriveSampleId(TASKS_TITLE), text: TASKS_TITLE } }],
    },
    { title: 'Pumped hydro', icon: 'flask-outline', parentId, order: 1, markdown: PUMPED_HYDRO_MARKDOWN },
    {
      title: 'Lithium-ion batteries',
      icon: 'battery-charging-outline',
      parentId,
      order: 2,
      markdown: BATTERIES_MARKDOWN,
    },
    { title: 'Round-trip efficiency', icon: 'lightbulb-outline', parentId, order: 3, markdown: EFFICIENCY_MARKDOWN },
  ];
  return pages.flatMap(buildSamplePage);
}

export const researchSample: SamplePart = {
  rootPageId: deriveSampleId(OVERVIEW_TITLE),
  buildChanges: buildResearchChanges,
};
