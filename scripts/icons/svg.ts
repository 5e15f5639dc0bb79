export interface ViewBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Returns an SVG document that scales `content` to its container. */
export function createSvg({ x, y, width, height }: ViewBox, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${width} ${height}"
    style="display: block">${content}</svg>`;
}
