import { addVectors, areVectorsEqual, scaleVector, ZERO_VECTOR, type Vector3 } from '../geometry/vector';
import { listEffectiveBonds } from '../structure/bonding/bonds';
import { getMainElement } from '../structure/structure';
import type { Crystal, Site } from '../structure/types';
import { getElement } from '../tables/elements';

/**
 * Partitions the sites into the groups that a cut must not split: each molecule or polyatomic ion, with positions
 * unwrapped so that it is whole, and every other site by itself. A covalent network has no finite group.
 */
export function findRigidGroups(crystal: Crystal): Site[][] {
  const { sites } = crystal;
  const isNonMetal = sites.map((site) => !getElement(getMainElement(site)).isMetal);
  const links = sites.map((): { index: number; offset: Vector3 }[] => []);
  for (const { indexA, indexB, imageOffset } of listEffectiveBonds(crystal)) {
    if (!isNonMetal[indexA] || !isNonMetal[indexB]) continue;
    links[indexA].push({ index: indexB, offset: imageOffset });
    links[indexB].push({ index: indexA, offset: scaleVector(imageOffset, -1) });
  }

  const isVisited = new Uint8Array(sites.length);
  return sites.flatMap((_, startIndex) => {
    if (isVisited[startIndex]) return [];
    // A Map's iteration also visits the entries that are added during it.
    const offsets = new Map([[startIndex, ZERO_VECTOR]]);
    let isFinite = true;
    for (const [index, offset] of offsets) {
      isVisited[index] = 1;
      for (const link of links[index]) {
        const linkedOffset = addVectors(offset, link.offset);
        const knownOffset = offsets.get(link.index);
        if (!knownOffset) offsets.set(link.index, linkedOffset);
        else if (!areVectorsEqual(knownOffset, linkedOffset)) isFinite = false;
      }
    }
    const members = [...offsets].map(([index, offset]) => ({
      ...sites[index],
      position: addVectors(sites[index].position, offset),
    }));
    return isFinite ? [members] : members.map((member) => [member]);
  });
}
