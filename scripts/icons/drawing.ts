/** A vertical gradient whose `colors` are evenly spaced. */
export interface Gradient {
  startY: number;
  endY: number;
  colors: string[];
}

export interface Shape {
  /** SVG path data. */
  path: string;
  paint: string | Gradient;
  /** If set, `path` is stroked with round ends instead of filled. */
  strokeWidth?: number;
}

export interface ViewBox {
  x: number;
  y: number;
  size: number;
}

/** A square image that both SVG and Android's VectorDrawable can express. */
export interface Drawing {
  viewBox: ViewBox;
  shapes: Shape[];
}
