const SAMPLE_SIZE = 64;

/** Resolves to the most frequent color along the border of the sharp pipeline `image`, as #rrggbb. */
export async function findEdgeColor(image) {
  const pixels = await image
    .resize(SAMPLE_SIZE, SAMPLE_SIZE, { fit: 'fill', kernel: 'nearest' })
    .toColourspace('srgb')
    .removeAlpha()
    .raw()
    .toBuffer();

  const lastIndex = SAMPLE_SIZE - 1;
  const countsByColor = new Map();
  for (let index = 0; index < SAMPLE_SIZE; index++) {
    const borderPoints = [
      [index, 0],
      [index, lastIndex],
      [0, index],
      [lastIndex, index],
    ];
    for (const [x, y] of borderPoints) {
      const offset = (y * SAMPLE_SIZE + x) * 3;
      const color = `#${pixels.toString('hex', offset, offset + 3)}`;
      countsByColor.set(color, (countsByColor.get(color) ?? 0) + 1);
    }
  }
  return [...countsByColor].sort((a, b) => b[1] - a[1])[0][0];
}
