/* The colour variables come from /theme.css, which the server generates from the app's themes. */

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  max-width: 640px;
  margin: 0 auto;
  padding: 24px 16px 48px;
  background: var(--background);
  color: var(--textPrimary);
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: clamp(24px, 7vh, 56px);
  font-size: 20px;
}
h1 {
  margin-bottom: 6px;
  font-size: clamp(24px, 6vw, 32px);
  line-height: 1.2;
}
h2,
label {
  font-size: 17px;
  font-weight: 600;
}
h3 {
  margin: 24px 0 8px;
  font-size: 13px;
  font-weight: 600;
}
.secondary {
  color: var(--textSecondary);
}

.badge,
.tile {
  color: var(--tint, var(--accent));
  background: var(--surfaceRaised);
  background: color-mix(in srgb, currentColor 13%, transparent);
}
.badge {
  margin-left: auto;
  padding: 4px 10px;
  border-radius: 8px;
  font-size: 13px;
  font-weight: 600;
}
.tile {
  display: grid;
  place-items: center;
  width: 40px;
  aspect-ratio: 1;
  border-radius: 30%;
}
.tile svg {
  width: 55%;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.card {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.panel {
  display: grid;
  justify-items: center;
  gap: 6px;
  margin-top: 24px;
  padding: 40px 16px;
  text-align: center;
}
.panel .tile {
  width: 60px;
  margin-bottom: 10px;
}

button {
  min-height: 44px;
  padding: 0 16px;
  border: 1.5px solid var(--accent);
  border-radius: 14px;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button:hover,
button:disabled {
  opacity: 0.8;
}
.filled {
  width: min(100%, 260px);
  min-height: 50px;
  margin-top: 14px;
  background: var(--accent);
  color: var(--onAccent);
}
.outlined {
  background: none;
  color: var(--accent);
  font-size: 13px;
}

#code {
  width: min(100%, 260px);
  margin-top: 10px;
  padding: 10px 0 10px 0.35em;
  border: 0;
  border-radius: 12px;
  background: var(--surfaceRaised);
  color: inherit;
  font: inherit;
  font-size: 32px;
  font-weight: 700;
  letter-spacing: 0.35em;
  text-align: center;
}
#code-error {
  color: var(--danger);
  font-size: 13px;
}

#drop-zone {
  border: 2px dashed var(--border);
}
#drop-zone.dragging {
  border-color: var(--accent);
  background: var(--surfaceRaised);
}

ul {
  padding: 6px 14px;
}
li {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: 8px 12px;
  padding: 10px 0;
}
.name {
  font-weight: 600;
  overflow-wrap: anywhere;
}
.detail {
  font-size: 13px;
  font-variant-numeric: tabular-nums;
}

li.sent {
  --tint: var(--green);
}
li.failed {
  --tint: var(--danger);
}
li.sent .note-icon,
li.failed .note-icon,
li:not(.sent) .sent-icon,
li:not(.failed) .failed-icon,
li:not(.sending) progress {
  display: none;
}

progress {
  grid-column: 1 / -1;
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--border);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--accent);
}
progress::-moz-progress-bar {
  background: var(--accent);
}
