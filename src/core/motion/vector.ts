import type { Vector3 } from "../platform/motion";

export function getDotProduct(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function getMagnitude(vector: Vector3): number {
  return Math.sqrt(getDotProduct(vector, vector));
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

/** False for the zero vector, and if any component is NaN or infinite. */
export function hasDirection(vector: Vector3): boolean {
  const magnitude = getMagnitude(vector);
  return magnitude > 0 && Number.isFinite(magnitude);
}

/** The angle between two unit vectors. */
export function getAngleDeg(a: Vector3, b: Vector3): number {
  const cosine = Math.max(-1, Math.min(1, getDotProduct(a, b)));
  return (Math.acos(cosine) * 180) / Math.PI;
}
