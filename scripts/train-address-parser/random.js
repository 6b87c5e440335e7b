import { generateMersenne53Randomizer } from './faker.js';

/** The single seeded source of randomness, which makes training reproducible. */
export const randomizer = generateMersenne53Randomizer(1);

export function sampleBoolean(probability) {
  return randomizer.next() < probability;
}

export function sampleItem(items) {
  return items[Math.floor(randomizer.next() * items.length)];
}

/** Samples from `{ weight, value }` entries. */
export function sampleWeighted(entries) {
  let remainder = randomizer.next() * entries.reduce((sum, { weight }) => sum + weight, 0);
  for (const { weight, value } of entries) {
    remainder -= weight;
    if (remainder < 0) return value;
  }
  return entries.at(-1).value;
}
