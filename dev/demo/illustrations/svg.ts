/** Cards crop a cover to about the middle 430 px of its height. */
export const CANVAS_SIZE = {width: 1200, height: 700};

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({length: count}, (_, index) => drawShape(index)).join('');
}

/** Fills the canvas from `y` to its bottom edge. */
export function drawBand(y: number, fill: string): string {
  return `<rect y="${y}" width="${CANVAS_SIZE.width}" height="${CANVAS_SIZE.height}" fill="${fill}"/>`;
}

export function drawLine(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function translateShapes(x: number, y: number, shapes: string[], transform = ''): string {
  return `<g transform="translate(${x} ${y}) ${transform}">${shapes.join('')}</g>`;
}
