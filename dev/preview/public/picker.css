.picker-backdrop {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 45%);
}

.picker {
  box-sizing: border-box;
  width: min(344px, 100vw - 16px);
  max-height: 100vh;
  padding: 20px 12px 8px;
  overflow-y: auto;
  border-radius: 24px;
  background: light-dark(var(--background), var(--surface));
  font-variant-numeric: tabular-nums;
}

.picker h2,
.picker legend {
  margin: 0;
  padding: 0 12px;
  color: var(--text-secondary);
  font: 13px/24px Inter-Medium;
}

.picker input {
  box-sizing: border-box;
  width: 100%;
  margin-bottom: 8px;
  padding: 0 12px 12px;
  border: 0;
  border-bottom: 1px solid var(--divider);
  background: none;
  color: inherit;
  font: 28px/34px Inter-Bold;
}

.picker button {
  height: 42px;
  padding: 0;
  border: 0;
  border-radius: 21px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.picker button:disabled {
  opacity: 0.35;
  cursor: default;
}

.picker button[aria-pressed='true'] {
  background: var(--accent);
  color: var(--on-accent);
  font-family: Inter-SemiBold;
}

.picker-grid {
  display: grid;
  grid-template-columns: repeat(var(--column-count, 6), 1fr);
  margin: 0;
  padding: 0;
  border: 0;
  text-align: center;
}

.picker-grid legend {
  text-align: start;
}

.picker-days {
  --column-count: 7;
  grid-template-rows: 28px repeat(6, 42px);
}

.picker-days span {
  color: var(--text-secondary);
  font-size: 13px;
}

.picker-bar {
  display: flex;
  align-items: center;
  justify-content: end;
  font-family: Inter-SemiBold;
}

.picker-bar span {
  flex: 1;
  padding-left: 12px;
}

.picker-bar button {
  height: 48px;
  padding: 0 16px;
  color: var(--accent);
}
