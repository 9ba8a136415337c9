:root {
  --accent: #3ddcaa;
  --line: #263441;
  accent-color: var(--accent);
  color-scheme: dark;
}

body {
  margin: 0;
  background: #1a232c;
  color: #f2f6f9;
  font: 14px/1.4 system-ui, sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 16px 48px;
  min-height: 100vh;
}

iframe {
  width: min(390px, 100vw - 16px);
  height: clamp(640px, 100vh - 32px, 844px);
  border: 8px solid #000;
  border-radius: 32px;
  background: #05080b;
}

aside,
section {
  display: grid;
  gap: 12px;
}

aside {
  width: 340px;
  padding: 16px 0;
}

section {
  padding: 16px;
  border-radius: 18px;
  background: #121b23;
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font-size: 21px;
}

h2 {
  font-size: 16px;
}

[role='alert'] {
  color: #ff6b6b;
}

.buttons {
  display: flex;
  gap: 8px;
}

button,
.button {
  flex: 1 1 auto;
  padding: 9px 12px;
  border: 0;
  border-radius: 18px;
  background: var(--line);
  color: inherit;
  font: inherit;
  text-align: center;
  cursor: pointer;
}

button[aria-pressed='true'],
.button[aria-current='true'] {
  background: var(--accent);
  color: #05080b;
}

.button input {
  position: absolute;
  width: 1px;
  opacity: 0;
}

button:disabled,
label:has(:disabled) {
  opacity: 0.4;
}

input[type='checkbox'] {
  margin: 0 8px 0 0;
}

.slider {
  display: grid;
  grid-template-columns: 1fr auto;
}

.slider input {
  grid-column: span 2;
  margin: 4px 0 0;
}
