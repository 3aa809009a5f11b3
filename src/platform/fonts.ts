/** Skia cannot see the fonts that are installed for React Native's Text, so it loads its own copy. */
export interface Fonts {
  /** Returns a URI of Inter SemiBold that Skia can load. */
  getSemiboldUri(): string;
}
