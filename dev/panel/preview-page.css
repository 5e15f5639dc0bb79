/* The app's document loads this file too, so every rule is scoped to `.preview`. */
.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 36px;
  min-width: 0;
  padding: 0 24px;
  background: radial-gradient(90% 70% at 20% 115%, #5a3147, #231d3d 45%, var(--surface));
  color: var(--onSurface);
  font:
    14px/1.4 Outfit_400Regular,
    sans-serif;
  font-variant-numeric: tabular-nums;
}
.preview iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #05060a;
  border-radius: 36px;
  background: var(--surface);
  box-shadow:
    0 0 0 1px #3a4054,
    0 24px 60px #0008;
}
.preview aside {
  flex: 0 1 732px;
  height: min(860px, 100vh - 32px);
  overflow-y: auto;
  color-scheme: dark;
}
.preview header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin: 4px 0 16px;
}
.preview :is(h1, h2, p) {
  margin: 0;
}
.preview h1 {
  font:
    26px Outfit_400Regular,
    sans-serif;
}
.preview :is(h2, strong) {
  font:
    15px/1.4 Outfit_500Medium,
    sans-serif;
  font-variant-numeric: tabular-nums;
}
.preview .hint {
  color: var(--onSurfaceVariant);
  overflow-wrap: anywhere;
}
.preview .warning {
  color: var(--primary);
}

.preview .columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(354px, 1fr));
  align-items: start;
  gap: 12px;
}
.preview :is(.columns > div, .card) {
  display: grid;
  gap: 12px;
}
.preview .card {
  gap: 10px;
  padding: 14px 16px 16px;
  border: 1px solid var(--outlineVariant);
  border-radius: 18px;
  background: var(--surfaceContainerLow);
}
.preview .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
}
.preview .buttons {
  display: flex;
  gap: 6px;
}
.preview .buttons > * {
  flex: 1;
  white-space: nowrap;
}
.preview :is(.events, .checkboxes, .grid) {
  display: grid;
  gap: 6px;
}
.preview .grid {
  grid-template-columns: 1fr 1fr;
}
.preview .checkboxes {
  padding-top: 10px;
  border-top: 1px solid var(--outlineVariant);
}

.preview :is(button, .indicator) {
  padding: 7px 14px;
  border: 0;
  border-radius: 18px;
  background: var(--surfaceContainerHigh);
  color: inherit;
  font: inherit;
}
.preview button {
  cursor: pointer;
}
.preview button:hover {
  filter: brightness(1.2);
}
.preview button:active {
  filter: brightness(0.9);
}
.preview button.primary {
  background: var(--primary);
  color: var(--onPrimary);
}
.preview button[aria-pressed='true'] {
  background: var(--secondary);
  color: var(--surface);
}
.preview input {
  margin: 0;
  accent-color: var(--primary);
}
.preview input[type='range'] {
  flex: 1;
}
.preview .checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 24px;
  cursor: pointer;
}
.preview .battery-level {
  width: 44px;
  text-align: right;
}

/* A window that is narrowed after loading shows the app alone. Same width as in index.tsx. */
@media (width < 860px) {
  .preview {
    padding: 0;
  }
  .preview iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  .preview aside {
    display: none;
  }
}
