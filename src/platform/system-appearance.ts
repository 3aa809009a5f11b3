/** Sets the colour scheme of the system UI that appears inside the app, such as pickers and the keyboard. */
export interface SystemAppearance {
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
}
