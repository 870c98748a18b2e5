export { faultInFigures } from './checking';
export { pansFor } from './pans';
export { glanceAt, otherFormOf, stepPictures } from './presenting';
export { hasTypedFraction, workSum } from './working';
