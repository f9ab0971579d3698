/** A workout item or a session exercise. A superset is a run of adjacent members of one group. */
interface SupersetMember {
  supersetGroup: number | null;
}

const LABEL_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export function isLinkedToNext(items: readonly SupersetMember[], index: number): boolean {
  const group = items[index]?.supersetGroup ?? null;
  return group !== null && items[index + 1]?.supersetGroup === group;
}

/** Numbers the runs of linked items from 1. An unchanged item keeps its identity. */
function assignGroups<Item extends SupersetMember>(
  items: readonly Item[],
  hasLinkAt: (index: number) => boolean,
): Item[] {
  let groupCount = 0;
  return items.map((item, index) => {
    const continuesRun = index > 0 && hasLinkAt(index - 1);
    const startsRun = !continuesRun && index < items.length - 1 && hasLinkAt(index);
    if (startsRun) groupCount += 1;
    const supersetGroup = startsRun || continuesRun ? groupCount : null;
    return supersetGroup === item.supersetGroup ? item : { ...item, supersetGroup };
  });
}

/** Repairs the groups after a move or removal: a member without an adjacent one leaves its group. */
export function normalizeSupersets<Item extends SupersetMember>(items: readonly Item[]): Item[] {
  return assignGroups(items, (index) => isLinkedToNext(items, index));
}

/** Joins or separates the items at `index` and `index + 1`. */
export function setSupersetLink<Item extends SupersetMember>(
  items: readonly Item[],
  index: number,
  isLinked: boolean,
): Item[] {
  return assignGroups(items, (linkIndex) =>
    linkIndex === index ? isLinked : isLinkedToNext(items, linkIndex),
  );
}

/** Formats a normalized group: 1 is "Superset A". */
export function formatSuperset(supersetGroup: number): string {
  return `Superset ${LABEL_LETTERS[supersetGroup - 1] ?? supersetGroup}`;
}
