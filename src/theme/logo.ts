import {ILLUSTRATION_COLORS} from './colors';

const {bag, flame, logoTile} = ILLUSTRATION_COLORS;

export const LOGO_SIZE = 800;

/** The shapes of assets/icon/logo.svg on a tile, as SVG paths in a square of `LOGO_SIZE`. */
export const LOGO_SHAPES = [
  {
    color: logoTile,
    path: 'M200 0H600A200 200 0 0 1 800 200V600A200 200 0 0 1 600 800H200A200 200 0 0 1 0 600V200A200 200 0 0 1 200 0Z',
  },
  {
    color: flame,
    path: 'M416 115C416 200 552 252 552 376C552 456 484 516 400 516C316 516 248 456 248 376C248 326 274 288 314 262C312 298 326 320 352 328C360 250 354 170 416 115Z',
  },
  {
    color: bag,
    path: 'M402 352C424 386 464 410 464 452C464 488 436 516 400 516C364 516 336 488 336 452C336 414 378 390 402 352Z',
  },
  {
    color: bag,
    path: 'M219 561H343A47 47 0 0 1 343 655H219A47 47 0 0 1 219 561Z',
  },
  {
    color: bag,
    path: 'M457 561H581A47 47 0 0 1 581 655H457A47 47 0 0 1 457 561Z',
  },
];
