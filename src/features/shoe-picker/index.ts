export { ShoeEditor } from './ShoeEditor';
export { shoesSchema } from './shoes-schema';
export { ShoePickerScreen } from './ShoePickerScreen';
