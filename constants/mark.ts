import { palette } from './theme';

const MARK_SIDE = 100;
export const THREAD_RADIUS = 4;

const warp = palette.onPrimary;
const weft = '#8FBDF5';
const watchedWeft = '#3DDC8A';

/**
 * The mark is a plain weave of three threads each way, with one weft picked out. These are the
 * lengths of thread that show; the app and its icons are both drawn from them.
 */
export const markThreads = [
  { x: 13, y: 0, width: 18, height: 37, fill: warp },
  { x: 13, y: 63, width: 18, height: 37, fill: warp },
  { x: 41, y: 0, width: 18, height: 9, fill: warp },
  { x: 41, y: 35, width: 18, height: 30, fill: warp },
  { x: 41, y: 91, width: 18, height: 9, fill: warp },
  { x: 69, y: 0, width: 18, height: 37, fill: warp },
  { x: 69, y: 63, width: 18, height: 37, fill: warp },
  { x: 0, y: 13, width: 9, height: 18, fill: weft },
  { x: 35, y: 13, width: 30, height: 18, fill: weft },
  { x: 91, y: 13, width: 9, height: 18, fill: weft },
  { x: 0, y: 41, width: 37, height: 18, fill: watchedWeft },
  { x: 63, y: 41, width: 37, height: 18, fill: watchedWeft },
  { x: 0, y: 69, width: 9, height: 18, fill: weft },
  { x: 35, y: 69, width: 30, height: 18, fill: weft },
  { x: 91, y: 69, width: 9, height: 18, fill: weft },
];

/** The SVG view box that leaves a margin, in the mark's units, on every side of the weave. */
export const markViewBox = (margin: number) =>
  [-margin, -margin, MARK_SIDE + 2 * margin, MARK_SIDE + 2 * margin].join(' ');
