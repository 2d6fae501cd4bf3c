import type { Settings } from '../domain/records/recordTypes';

export type MascotChoice = Settings['mascot'];
export type MascotSpecies = MascotChoice['species'];

export interface MascotFills {
  body: string;
  shade: string;
  light: string;
}

export interface MascotPalette extends MascotFills {
  id: string;
  label: string;
}

export const mascotSpecies: MascotSpecies[] = ['owl', 'cat', 'shiba', 'orca', 'redpanda'];

export const mascotLabels: Record<MascotSpecies, string> = {
  owl: 'Owl',
  cat: 'Cat',
  shiba: 'Shiba',
  orca: 'Orca',
  redpanda: 'Red panda',
};

const classicFills: Record<MascotSpecies, MascotFills> = {
  owl: { body: '#7C79F2', shade: '#5451E4', light: '#F3F2FF' },
  cat: { body: '#9AA3BC', shade: '#6F7894', light: '#F7F8FB' },
  shiba: { body: '#F0A64B', shade: '#D4822A', light: '#FFF6E8' },
  orca: { body: '#4A5B82', shade: '#33415E', light: '#F4FAFF' },
  redpanda: { body: '#E2683C', shade: '#7A3420', light: '#FFF4EA' },
};

const sharedPalettes: MascotPalette[] = [
  { id: 'honey', label: 'Honey', body: '#E8BC4C', shade: '#A9761C', light: '#FFF9E8' },
  { id: 'blossom', label: 'Blossom', body: '#E689A6', shade: '#B24E72', light: '#FFF1F5' },
  { id: 'sky', label: 'Sky', body: '#6AA7EE', shade: '#3470BC', light: '#F0F7FF' },
  { id: 'mint', label: 'Mint', body: '#55BFA0', shade: '#23836A', light: '#EEFBF6' },
];

export function getMascotPalettes(species: MascotSpecies): MascotPalette[] {
  return [{ id: 'classic', label: 'Classic', ...classicFills[species] }, ...sharedPalettes];
}

export function getMascotFills({ species, palette }: MascotChoice): MascotFills {
  return sharedPalettes.find(({ id }) => id === palette) ?? classicFills[species];
}
