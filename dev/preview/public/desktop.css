body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: var(--surface);
  --phone-height: min(844px, 100vh - 40px);
}

#phone {
  flex: none;
  width: 390px;
  height: var(--phone-height);
  border: 9px solid light-dark(#141819, #454c4e);
  border-radius: 50px;
  background: var(--background);
}

#panel {
  width: clamp(300px, 100vw - 520px, 692px);
  height: var(--phone-height);
  overflow-y: auto;
  font-size: 14px;
}

#panel > div {
  columns: 320px;
  column-gap: 12px;
}

#panel:empty {
  display: none;
}

h1 {
  column-span: all;
  margin: 8px 0 16px;
  font: 20px/26px Inter-Bold;
}

h2 {
  margin: 0 0 4px;
  font: 15px/20px Inter-SemiBold;
}

section {
  break-inside: avoid;
  margin-bottom: 12px;
  padding: 14px 16px 8px;
  border-radius: 14px;
  background: var(--background);
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin: 0;
  padding: 8px 0;
  overflow-wrap: anywhere;
}

.row + .row {
  border-top: 1px solid var(--divider);
}

.detail {
  display: block;
  color: var(--text-secondary);
  font-size: 13px;
  line-height: 18px;
  white-space: pre-line;
}

a,
button,
select {
  flex: none;
  padding: 6px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--accent-surface);
  color: var(--accent);
  font: 13px/18px Inter-SemiBold;
  text-decoration: none;
  cursor: pointer;
}

[role='switch'] {
  flex: none;
  width: 42px;
  height: 26px;
  margin: 0;
  border-radius: 13px;
  appearance: none;
  background: radial-gradient(circle at center, #ffffff 10px, transparent 11px) left / 26px no-repeat #8a9395;
  cursor: pointer;
  transition: background 150ms;
}

[role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}
