import type { SamplePerson } from './sampleData';

const PALETTES = [
  { skin: '#EFC3A0', shadow: '#DBA680', hair: '#3B2820', shirt: '#27456F' },
  { skin: '#D9A074', shadow: '#C2875C', hair: '#1F1B1C', shirt: '#3F5F4C' },
  { skin: '#F3D0B5', shadow: '#E0B494', hair: '#7A5230', shirt: '#59606E' },
  { skin: '#E8B791', shadow: '#D29C73', hair: '#4A2E22', shirt: '#2F5D73' },
  { skin: '#B57B52', shadow: '#9C653F', hair: '#191516', shirt: '#7B3B3F' },
] as const;

export function getPortraitPalette(person: SamplePerson): (typeof PALETTES)[number] {
  const digits = Number(person.nationalId.replace(/\D/g, ''));
  return PALETTES[digits % PALETTES.length] ?? PALETTES[0];
}

const SHORT_HAIR =
  'M53 108C42 62 62 33 100 33C138 31 159 60 147 108C144 92 141 80 133 70C114 78 86 74 70 67C60 78 56 92 53 108Z';
const BEARD =
  'M55 116C56 160 78 181 100 181C122 181 144 160 145 116C140 134 134 142 124 143C116 133 84 133 76 143C66 142 60 134 55 116Z';

const HAIR_PATHS: Record<SamplePerson['hairStyle'], { back: string; front: string }> = {
  short: { back: '', front: SHORT_HAIR },
  beard: { back: '', front: SHORT_HAIR + BEARD },
  long: {
    back: 'M100 31C56 31 41 66 41 108C41 146 32 172 38 204H162C168 172 159 146 159 108C159 66 144 31 100 31Z',
    front:
      'M51 128C42 68 66 40 100 40C136 40 158 68 149 128C145 98 134 78 116 64C102 82 76 90 60 96C55 104 53 116 51 128Z',
  },
};

function renderEye(x: number, browColor: string): string {
  return `<g transform="translate(${x} 109)">
    <path d="M-10 0Q0-9 10 0Q0 6-10 0Z" fill="#FBF7F2"/>
    <circle cy="-1" r="4" fill="#3A2A20"/><circle cx="1.3" cy="-2.2" r="1" fill="#FFFFFF"/>
    <path d="M-10 0Q0-9 10 0" fill="none" stroke="#2A1E19" stroke-width="1.6"/>
    <path d="M-11-11Q0-17 11-11" fill="none" stroke="${browColor}" stroke-width="3"/></g>`;
}

/** Renders head and shoulders in a 200 × 250 area. */
export function renderPortrait(person: SamplePerson): string {
  const { skin, shadow, hair, shirt } = getPortraitPalette(person);
  const hairPaths = HAIR_PATHS[person.hairStyle];
  return `<g stroke-linecap="round" stroke-linejoin="round">
    <path d="${hairPaths.back}" fill="${hair}"/>
    <path d="M0 250C0 212 30 200 76 188H124C170 200 200 212 200 250Z" fill="${shirt}"/>
    <path d="M80 156H120V190L100 216L80 190Z" fill="${shadow}"/>
    <path d="M80 183L100 216L82 224L66 192ZM120 183L100 216L118 224L134 192Z" fill="#EEF1F5"/>
    <ellipse cx="54" cy="116" rx="6" ry="12" fill="${shadow}"/>
    <ellipse cx="146" cy="116" rx="6" ry="12" fill="${shadow}"/>
    <path d="M55 100C55 30 145 30 145 100C145 146 126 174 100 174C74 174 55 146 55 100Z" fill="${skin}"/>
    <path d="${hairPaths.front}" fill="${hair}"/>
    ${renderEye(80, hair)}${renderEye(120, hair)}
    <path d="M97 114L93 130Q100 136 107 130" fill="none" stroke="${shadow}" stroke-width="2.6"/>
    <path d="M85 147Q100 144 115 147Q100 160 85 147Z" fill="#BC7068"/>
    <path d="M85 147Q100 152 115 147" fill="none" stroke="#8E4A46" stroke-width="1.2"/></g>`;
}
