import type { Vector3 } from './vector';

interface Extreme {
  readonly pointIndex: number;
  readonly component: number;
}

/** Returns the points of a flat x, y, z array with the least and the greatest component along `direction`. */
export function findExtremes(points: ArrayLike<number>, [x, y, z]: Vector3): [Extreme, Extreme] {
  let [minimum, maximum] = [Infinity, -Infinity];
  let [minimumIndex, maximumIndex] = [0, 0];
  for (let index = 0, length = points.length; index < length; index += 3) {
    const component = x * points[index] + y * points[index + 1] + z * points[index + 2];
    if (component < minimum) {
      minimum = component;
      minimumIndex = index;
    }
    if (component > maximum) {
      maximum = component;
      maximumIndex = index;
    }
  }
  return [
    { pointIndex: minimumIndex / 3, component: minimum },
    { pointIndex: maximumIndex / 3, component: maximum },
  ];
}
