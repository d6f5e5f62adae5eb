import sharp from 'sharp';

const COLUMN_COUNT = 5;
const MARGIN = 12;

/** Writes `<outputPrefix>-<n>.png`, each with five scenes side by side and a row for each theme. */
export async function writeContactSheets(
  imagePathsByScene: string[][],
  { width, height }: { width: number; height: number },
  outputPrefix: string,
): Promise<void> {
  for (let start = 0; start < imagePathsByScene.length; start += COLUMN_COUNT) {
    const columns = imagePathsByScene.slice(start, start + COLUMN_COUNT);
    const rowCount = Math.max(...columns.map((imagePaths) => imagePaths.length));
    const tiles = columns.flatMap((imagePaths, columnIndex) =>
      imagePaths.map(async (imagePath, rowIndex) => ({
        input: await sharp(imagePath).resize(width, height).toBuffer(),
        left: MARGIN + columnIndex * (width + MARGIN),
        top: MARGIN + rowIndex * (height + MARGIN),
      })),
    );
    await sharp({
      create: {
        width: MARGIN + columns.length * (width + MARGIN),
        height: MARGIN + rowCount * (height + MARGIN),
        channels: 3,
        background: '#8A8694',
      },
    })
      .composite(await Promise.all(tiles))
      .toFile(`${outputPrefix}-${start / COLUMN_COUNT + 1}.png`);
  }
}
