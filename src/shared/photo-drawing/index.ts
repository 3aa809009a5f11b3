export { drawMarkup, drawUprightImage } from './draw-photo';
export { useSharePhotos } from './use-share-photos';
