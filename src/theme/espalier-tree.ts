import type { Colors } from "./tokens";

type TreeColors = Pick<Colors, "textPrimary" | "success" | "warningBackground">;

/** One pair of branches. Offsets are horizontal distances from the trunk; negative is left. */
type Tier = {
  readonly y: number;
  readonly length: number;
  readonly leafOffsets: readonly number[];
  readonly fruitOffsets: readonly number[];
};

export type TreeShape = {
  readonly viewBox: string;
  readonly trunkTopY: number;
  readonly trunkBottomY: number;
  readonly strokeWidth: number;
  readonly hasWires: boolean;
  readonly tiers: readonly Tier[];
};

export const ILLUSTRATION_TREE: TreeShape = {
  viewBox: "-180 0 360 248",
  trunkTopY: 48,
  trunkBottomY: 260,
  strokeWidth: 3,
  hasWires: true,
  tiers: [
    { y: 70, length: 88, leafOffsets: [-80, -58, -36, 36, 58, 80], fruitOffsets: [-84, -40, 62] },
    {
      y: 128,
      length: 120,
      leafOffsets: [-102, -80, -58, -36, 36, 58, 80, 102],
      fruitOffsets: [-106, -62, 40, 84],
    },
    {
      y: 186,
      length: 144,
      leafOffsets: [-124, -102, -80, -58, -36, 36, 58, 80, 102, 124],
      fruitOffsets: [-128, -84, -40, 62, 106],
    },
  ],
};

/** Fewer, larger parts that remain legible as an app icon. */
export const ICON_TREE: TreeShape = {
  viewBox: "-100 0 200 200",
  trunkTopY: 48,
  trunkBottomY: 172,
  strokeWidth: 5,
  hasWires: false,
  tiers: [
    { y: 72, length: 46, leafOffsets: [-28, 28], fruitOffsets: [-38, 38] },
    { y: 128, length: 60, leafOffsets: [-48, -18, 18, 48], fruitOffsets: [-44, 44] },
  ],
};

/** Returns an SVG document. The welcome screen and `npm run build:icons` render it. */
export function createTreeSvg(shape: TreeShape, colors: TreeColors): string {
  const { viewBox, trunkTopY, trunkBottomY, strokeWidth, hasWires, tiers } = shape;
  const stroke = `stroke="${colors.textPrimary}" stroke-linecap="round"`;

  function drawLeaf(x: number, y: number, angle: number, opacity = 1): string {
    return `<path d="M0 0C-7 -6 -6 -16 0 -23C6 -16 7 -6 0 0Z" fill="${colors.success}" opacity="${opacity}" transform="translate(${x} ${y}) rotate(${angle})"/>`;
  }

  function drawFruit(x: number, y: number): string {
    return `<g ${stroke} stroke-width="${strokeWidth / 2}"><path d="M${x} ${y}v9"/><circle cx="${x}" cy="${y + 18}" r="9" fill="${colors.warningBackground}"/></g>`;
  }

  function drawTier({ y, length, leafOffsets, fruitOffsets }: Tier): string {
    return [
      hasWires ? `<path d="M-400 ${y}H400" stroke="${colors.success}" opacity="0.2"/>` : "",
      ...leafOffsets.map((x, index) =>
        drawLeaf(x, y, Math.sign(x) * 28, index % 2 === 0 ? 1 : 0.65),
      ),
      drawLeaf(-length, y, -86),
      drawLeaf(length, y, 86),
      ...fruitOffsets.map((x) => drawFruit(x, y)),
      `<path d="M${-length} ${y}H-22Q0 ${y} 0 ${y + 20}Q0 ${y} 22 ${y}H${length}" fill="none" ${stroke} stroke-width="${strokeWidth}"/>`,
    ].join("");
  }

  const trunk = `<path d="M0 ${trunkTopY}V${trunkBottomY}" ${stroke} stroke-width="${strokeWidth + 1}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${tiers.map(drawTier).join("")}${drawLeaf(0, trunkTopY, 0)}${trunk}</svg>`;
}
