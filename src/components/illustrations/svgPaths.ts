// Every path runs clockwise, so that concatenated paths fill as their union.

export function createCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 1`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function createRectanglePath(
  centerX: number,
  centerY: number,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const edgeWidth = width - 2 * radius;
  const edgeHeight = height - 2 * radius;
  return [
    `M${centerX - edgeWidth / 2} ${centerY - height / 2}`,
    `h${edgeWidth}${arc} ${radius} ${radius}`,
    `v${edgeHeight}${arc} ${-radius} ${radius}`,
    `h${-edgeWidth}${arc} ${-radius} ${-radius}`,
    `v${-edgeHeight}${arc} ${radius} ${-radius}Z`,
  ].join('');
}

/** Returns a star centred on the origin, with one point straight up. */
export function createStarPath(
  pointCount: number,
  outerRadius: number,
  innerRadius: number,
): string {
  const vertices = Array.from({ length: 2 * pointCount }, (_, index) => {
    const radius = index % 2 === 0 ? outerRadius : innerRadius;
    const angle = (index * Math.PI) / pointCount;
    return `${(radius * Math.sin(angle)).toFixed(1)} ${(-radius * Math.cos(angle)).toFixed(1)}`;
  });
  return `M${vertices.join('L')}Z`;
}
