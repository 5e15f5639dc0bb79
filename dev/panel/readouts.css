.preview .clock {
  font:
    40px/1.1 Outfit_300Light,
    sans-serif;
  font-variant-numeric: tabular-nums;
}
.preview .meter.sound {
  --fill: var(--secondary);
}
.preview .meter.light {
  --fill: var(--primary);
}
.preview .meter strong {
  color: var(--fill);
}
.preview .track {
  margin-top: 6px;
  overflow: hidden;
  border-radius: 4px;
  background: var(--surfaceContainerHigh);
}
.preview .track > div {
  height: 8px;
  background: var(--fill);
}
.preview .indicator {
  border-radius: 8px;
  background: var(--surfaceContainer);
  color: var(--onSurfaceVariant);
  text-align: center;
}
.preview .indicator.on {
  background: var(--tertiary);
  color: var(--surface);
}
.preview .notification {
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--surfaceContainer);
}
.preview .notification .buttons {
  margin-top: 8px;
}
.preview .widget {
  display: grid;
  box-sizing: border-box;
  align-content: center;
  justify-self: center;
  background-size: cover;
  line-height: 1.25;
}
