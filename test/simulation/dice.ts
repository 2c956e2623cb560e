import { hash } from 'node:crypto';

/** Random choices that are the same for the same seed. */
export function createDice(seed: string) {
  let rolls = 0;
  const hex = () => hash('sha1', `${seed} ${rolls++}`);
  const fraction = () => parseInt(hex().slice(0, 12), 16) / 2 ** 48;
  const below = (limit: number) => Math.floor(fraction() * limit);
  return {
    below,
    chance: (probability: number) => fraction() < probability,
    pick: <Item>(items: readonly Item[]): Item => items[below(items.length)],
    /** Removes and returns any one item, which is how things come to be reordered. */
    take: <Item>(items: Item[]): Item | undefined => items.splice(below(items.length), 1)[0],
    weighted<Name extends string>(weights: Record<Name, number>): Name {
      const choices = Object.entries<number>(weights);
      let left = fraction() * choices.reduce((sum, [, weight]) => sum + weight, 0);
      return choices.find(([, weight]) => (left -= weight) < 0)[0] as Name;
    },
    uuid: () => hex().replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
  };
}

export type Dice = ReturnType<typeof createDice>;
