:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

/* Small phones have a short status bar and a home button. */
@media (width < 360px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

/* A desktop browser's env() insets are zero. react-native-safe-area-context reads them from this element. */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* The home indicator. */
body::after {
  content: '';
  position: fixed;
  z-index: 10000;
  inset: auto calc(50% - 67px) calc(var(--inset-bottom) - 26px);
  height: 5px;
  border-radius: 3px;
  background: var(--text-primary);
  pointer-events: none;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
  height: 100%;
}

* {
  scrollbar-width: none;
}

input:focus,
textarea:focus,
select:focus {
  outline: none;
}

.notice {
  margin: auto;
  padding: 64px 24px;
  color: var(--text-secondary);
  font: inherit;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

/* A multiline TextInput fits its text on iOS and Android. */
textarea {
  field-sizing: content;
}
