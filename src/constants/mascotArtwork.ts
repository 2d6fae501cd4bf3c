import type { MascotFills, MascotSpecies } from './mascots';

/** The SVG elements of each mascot in a 120 × 120 view box. */
export const mascotArtwork: Record<MascotSpecies, (fills: MascotFills) => string> = {
  owl: ({ body, shade, light }) => `
    <path d="M22 44Q16 24 22 14q14 4 24 14z" fill="${shade}"/>
    <g transform="matrix(-1 0 0 1 120 0)">
    <path d="M22 44Q16 24 22 14q14 4 24 14z" fill="${shade}"/>
    </g>
    <rect x="42" y="102" width="13" height="9" rx="4.5" fill="#F5B23F"/>
    <g transform="matrix(-1 0 0 1 120 0)">
    <rect x="42" y="102" width="13" height="9" rx="4.5" fill="#F5B23F"/>
    </g>
    <path d="M60 22c28 0 42 18 42 42s-16 42-42 42-42-18-42-42 14-42 42-42z" fill="${body}"/>
    <path d="M19 62q-8 22 12 36q6-20-12-36z" fill="${shade}"/>
    <g transform="matrix(-1 0 0 1 120 0)">
    <path d="M19 62q-8 22 12 36q6-20-12-36z" fill="${shade}"/>
    </g>
    <path d="M39 100q0-22 21-22t21 22q-9 6-21 6t-21-6z" fill="${light}"/>
    <circle cx="44" cy="53" r="17" fill="${light}"/>
    <g transform="matrix(-1 0 0 1 120 0)">
    <circle cx="44" cy="53" r="17" fill="${light}"/>
    </g>
    <circle cx="45" cy="54" r="6.4" fill="#23263A"/>
    <circle cx="46.6" cy="52.4" r="1.5" fill="#fff"/>
    <circle cx="75" cy="54" r="6.4" fill="#23263A"/>
    <circle cx="76.6" cy="52.4" r="1.5" fill="#fff"/>
    <path d="M54 63q6-4 12 0l-6 10z" fill="#F5B23F"/>
    <path d="M50 89q3 4 6 0M64 89q3 4 6 0M57 97q3 4 6 0" fill="none" stroke="${body}" stroke-width="2" stroke-linecap="round"/>`,
  cat: ({ body, shade, light }) => `
    <path d="M17 56Q13 28 21 16q18 5 30 20z" fill="${body}"/>
    <path d="M24 44q-2-12 1-19q9 4 15 12z" fill="#FFC2CE"/>
    <g transform="matrix(-1 0 0 1 120 0)">
    <path d="M17 56Q13 28 21 16q18 5 30 20z" fill="${body}"/>
    <path d="M24 44q-2-12 1-19q9 4 15 12z" fill="#FFC2CE"/>
    </g>
    <ellipse cx="60" cy="68" rx="46" ry="38" fill="${body}"/>
    <path d="M60 33v13M49 35l2 9M71 35l-2 9" stroke="${shade}" stroke-width="4.5" stroke-linecap="round"/>
    <path d="M60 58q8 16 24 22q8 10 2 19q-11 7-26 7t-26-7q-6-9 2-19q16-6 24-22z" fill="${light}"/>
    <circle cx="40" cy="66" r="4.6" fill="#23263A"/>
    <circle cx="41.6" cy="64.4" r="1.5" fill="#fff"/>
    <circle cx="80" cy="66" r="4.6" fill="#23263A"/>
    <circle cx="81.6" cy="64.4" r="1.5" fill="#fff"/>
    <ellipse cx="31" cy="79" rx="6" ry="3.6" fill="#FF8FA3" opacity=".55"/>
    <ellipse cx="89" cy="79" rx="6" ry="3.6" fill="#FF8FA3" opacity=".55"/>
    <path d="M55 75q5-3 10 0q-1 6-5 6t-5-6z" fill="#F27D93"/>
    <path d="M52 83q4 5 8 0q4 5 8 0" fill="none" stroke="#23263A" stroke-width="2" stroke-linecap="round"/>
    <path d="M22 72L6 69M22 79L7 83" stroke="${shade}" stroke-width="2" stroke-linecap="round"/>
    <g transform="matrix(-1 0 0 1 120 0)">
    <path d="M22 72L6 69M22 79L7 83" stroke="${shade}" stroke-width="2" stroke-linecap="round"/>
    </g>`,
  shiba: ({ body, shade, light }) => `
    <path d="M20 54Q17 24 29 13q16 7 24 22z" fill="${shade}"/>
    <path d="M28 42q-1-13 3-19q8 5 12 13z" fill="${light}"/>
    <g transform="matrix(-1 0 0 1 120 0)">
    <path d="M20 54Q17 24 29 13q16 7 24 22z" fill="${shade}"/>
    <path d="M28 42q-1-13 3-19q8 5 12 13z" fill="${light}"/>
    </g>
    <ellipse cx="60" cy="68" rx="45" ry="39" fill="${body}"/>
    <path d="M16 76q14-10 30-3q6-12 14-12t14 12q16-7 30 3q-6 31-44 31T16 76z" fill="${light}"/>
    <ellipse cx="43" cy="49" rx="5.500" ry="3.600" fill="${light}"/>
    <g transform="matrix(-1 0 0 1 120 0)">
    <ellipse cx="43" cy="49" rx="5.500" ry="3.600" fill="${light}"/>
    </g>
    <circle cx="41" cy="62" r="4.6" fill="#23263A"/>
    <circle cx="42.6" cy="60.4" r="1.5" fill="#fff"/>
    <circle cx="79" cy="62" r="4.6" fill="#23263A"/>
    <circle cx="80.6" cy="60.4" r="1.5" fill="#fff"/>
    <ellipse cx="31" cy="81" rx="6" ry="3.6" fill="#FF8FA3" opacity=".55"/>
    <ellipse cx="89" cy="81" rx="6" ry="3.6" fill="#FF8FA3" opacity=".55"/>
    <path d="M55 84h10v5a5 5 0 0 1-10 0z" fill="#F27D93"/>
    <path d="M55 73q5-3 10 0q-1 6-5 6t-5-6z" fill="#23263A"/>
    <path d="M52 82q4 5 8 0q4 5 8 0" fill="none" stroke="#23263A" stroke-width="2" stroke-linecap="round"/>`,
  orca: ({ body, shade, light }) => `
    <path d="M50 34q4-20 20-25q-3 13 2 26z" fill="${shade}"/>
    <path d="M20 78Q4 86 3 99q16 2 27-8z" fill="${shade}"/>
    <g transform="matrix(-1 0 0 1 120 0)">
    <path d="M20 78Q4 86 3 99q16 2 27-8z" fill="${shade}"/>
    </g>
    <ellipse cx="60" cy="68" rx="45" ry="39" fill="${body}"/>
    <path d="M20 86q18-12 40-12t40 12q-12 21-40 21T20 86z" fill="${light}"/>
    <ellipse cx="38" cy="59" rx="13" ry="9.500" transform="rotate(18 38 59)" fill="${light}"/>
    <g transform="matrix(-1 0 0 1 120 0)">
    <ellipse cx="38" cy="59" rx="13" ry="9.500" transform="rotate(18 38 59)" fill="${light}"/>
    </g>
    <circle cx="41" cy="61" r="4.6" fill="#23263A"/>
    <circle cx="42.6" cy="59.4" r="1.5" fill="#fff"/>
    <circle cx="79" cy="61" r="4.6" fill="#23263A"/>
    <circle cx="80.6" cy="59.4" r="1.5" fill="#fff"/>
    <ellipse cx="35" cy="87" rx="6" ry="3.6" fill="#FF8FA3" opacity=".55"/>
    <ellipse cx="85" cy="87" rx="6" ry="3.6" fill="#FF8FA3" opacity=".55"/>
    <path d="M50 85q10 9 20 0" fill="none" stroke="#23263A" stroke-width="2.200" stroke-linecap="round"/>
    <circle cx="94" cy="24" r="5" fill="#8DC9F5"/>
    <circle cx="105" cy="36" r="3" fill="#8DC9F5"/>`,
  redpanda: ({ body, shade, light }) => `
    <path d="M15 56Q7 30 17 18q20 1 31 18z" fill="${light}" stroke="${body}" stroke-width="2.500" stroke-linejoin="round"/>
    <path d="M21 48q-4-13 0-22q12 2 19 12z" fill="${shade}"/>
    <g transform="matrix(-1 0 0 1 120 0)">
    <path d="M15 56Q7 30 17 18q20 1 31 18z" fill="${light}" stroke="${body}" stroke-width="2.500" stroke-linejoin="round"/>
    <path d="M21 48q-4-13 0-22q12 2 19 12z" fill="${shade}"/>
    </g>
    <ellipse cx="60" cy="68" rx="47" ry="38" fill="${body}"/>
    <path d="M16 72q9-9 16 0q3 12 5 26q-17-8-21-26z" fill="${light}"/>
    <ellipse cx="44" cy="51" rx="6" ry="4" fill="${light}"/>
    <path d="M37 66q8-2 10 6l-4 26q-8-14-6-32z" fill="${shade}" opacity=".45"/>
    <g transform="matrix(-1 0 0 1 120 0)">
    <path d="M16 72q9-9 16 0q3 12 5 26q-17-8-21-26z" fill="${light}"/>
    <ellipse cx="44" cy="51" rx="6" ry="4" fill="${light}"/>
    <path d="M37 66q8-2 10 6l-4 26q-8-14-6-32z" fill="${shade}" opacity=".45"/>
    </g>
    <ellipse cx="60" cy="84" rx="17" ry="15" fill="${light}"/>
    <circle cx="42" cy="65" r="4.6" fill="#23263A"/>
    <circle cx="43.6" cy="63.4" r="1.5" fill="#fff"/>
    <circle cx="78" cy="65" r="4.6" fill="#23263A"/>
    <circle cx="79.6" cy="63.4" r="1.5" fill="#fff"/>
    <path d="M55 76q5-3 10 0q-1 6-5 6t-5-6z" fill="#23263A"/>
    <path d="M52 85q4 5 8 0q4 5 8 0" fill="none" stroke="#23263A" stroke-width="2" stroke-linecap="round"/>`,
};
