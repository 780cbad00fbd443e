export interface Size {
  width: number;
  height: number;
}

/** Scales `size` down until its longest edge is at most `maxEdgePx`. */
export function fitSize({width, height}: Size, maxEdgePx: number): Size {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
