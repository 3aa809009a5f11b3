@font-face {
  font-family: Inter-Regular;
  src: url(/fonts/Inter-Regular.ttf);
}

@font-face {
  font-family: Inter-Medium;
  src: url(/fonts/Inter-Medium.ttf);
}

@font-face {
  font-family: Inter-SemiBold;
  src: url(/fonts/Inter-SemiBold.ttf);
}

@font-face {
  font-family: Inter-Bold;
  src: url(/fonts/Inter-Bold.ttf);
}

/* The preview's own pages and pickers. The app takes its colours from src/shared/theme. */
:root {
  color-scheme: light dark;
  --background: light-dark(#ffffff, #17191a);
  --surface: light-dark(#f3f5f5, #242829);
  --divider: light-dark(#e4e8e8, #303536);
  --text-primary: light-dark(#141819, #f4f6f6);
  --text-secondary: light-dark(#5c6366, #a6aeb0);
  --accent: light-dark(#00756e, #4fd1c5);
  --accent-surface: light-dark(#e0f5f3, #123532);
  --on-accent: light-dark(#ffffff, #04211f);
}

html,
body {
  height: 100%;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text-primary);
  font:
    15px/20px Inter-Regular,
    sans-serif;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}
