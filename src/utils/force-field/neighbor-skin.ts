/**
 * Whether an atom has moved by more than half of `skinAngstrom` since a neighbor list was built at `listCoordinates`,
 * so that the list may lack a pair. Each atom has `dimension` coordinates.
 */
export function isNeighborListStale(
  coordinates: Float64Array,
  listCoordinates: Float64Array,
  dimension: number,
  skinAngstrom: number,
): boolean {
  const maxSquaredDisplacement = (skinAngstrom * skinAngstrom) / 4;
  for (let start = 0; start < coordinates.length; start += dimension) {
    let squaredDisplacement = 0;
    for (let index = start; index < start + dimension; index++) {
      const displacement = coordinates[index] - listCoordinates[index];
      squaredDisplacement += displacement * displacement;
    }
    if (squaredDisplacement > maxSquaredDisplacement) return true;
  }
  return false;
}
