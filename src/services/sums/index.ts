export { faultInFigures } from './checkSum';
export { otherFormOf, stepPictures, thumbnailFor } from './answerExtras';
export { explainSum, hasTypedFraction, workOut } from './explainSum';
