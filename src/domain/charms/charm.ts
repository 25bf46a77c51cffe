import type { LocalDate, Timestamp } from '../dates/localDate';

/** The name of shape N is at index N - 1. */
const CHARM_NAMES = [
  'daruma',
  'omamori',
  'acorn',
  'bell',
  'cherry blossom',
  'maple leaf',
  'crescent moon',
  'star',
  'onigiri',
  'taiyaki',
  'mushroom',
  'Mount Fuji',
];

const CHARM_COLOR_COUNT = 6;

export interface CharmDesign {
  /** From 1 to 12. */
  shape: number;
  /** From 0 to 5. */
  color: number;
}

export interface Charm extends CharmDesign {
  id: string;
  taskId: string;
  earnedAt: Timestamp;
  earnedOn: LocalDate;
}

export function getCharmName(shape: number): string {
  return CHARM_NAMES[shape - 1];
}

/** Excludes the shapes of `recentCharms`, which must hold fewer than 12 charms. */
export function pickCharmDesign(
  recentCharms: CharmDesign[],
  getRandomNumber: () => number,
): CharmDesign {
  const availableShapes = CHARM_NAMES.map((_, index) => index + 1).filter(
    shape => recentCharms.every(charm => charm.shape !== shape),
  );
  return {
    shape:
      availableShapes[Math.floor(getRandomNumber() * availableShapes.length)],
    color: Math.floor(getRandomNumber() * CHARM_COLOR_COUNT),
  };
}
