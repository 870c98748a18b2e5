export { faultInFigures } from './checkSum';
export { pansFor } from './balancePans';
export { otherFormOf, stepPictures, thumbnailFor } from './answerExtras';
export { explainSum, hasTypedFraction, workOut } from './explainSum';
