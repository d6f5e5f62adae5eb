// The package has no types. This declares the part that the map uses.
declare module 'd3-tile' {
  type Point = [x: number, y: number];

  interface TileLayout {
    (transform: { k: number; x: number; y: number }): [x: number, y: number, z: number][];
    extent(extent: [Point, Point]): TileLayout;
  }

  export function tile(): TileLayout;
}
