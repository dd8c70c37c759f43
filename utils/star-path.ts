/** The inner radius at which an eight-point star is exactly two overlapping squares. */
const INNER_RADIUS_RATIO = Math.cos(Math.PI / 4) / Math.cos(Math.PI / 8);

/** Returns the SVG path of an eight-point star with one point straight up. */
export function createStarPath(centerX: number, centerY: number, radius: number): string {
  const vertices = Array.from({ length: 16 }, (_, vertexIndex) => {
    const distance = vertexIndex % 2 === 0 ? radius : radius * INNER_RADIUS_RATIO;
    const angle = (vertexIndex * Math.PI) / 8;
    return `${(centerX + distance * Math.sin(angle)).toFixed(2)} ${(centerY - distance * Math.cos(angle)).toFixed(2)}`;
  });
  return `M${vertices.join('L')}Z`;
}
