:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}
/* A 320 x 568 phone has a thin status bar and a home button. */
@media (max-height: 600px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

/* A page cannot set env(), so this pads the element that react-native-safe-area-context measures. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}
/* A phone shows no scroll bars at rest, and no focus ring around a text field. */
[data-window='phone'] * {
  scrollbar-width: none;
}
/* A multiline TextInput grows with its text on a phone. */
[data-window='phone'] textarea {
  field-sizing: content;
}

[data-window='phone'] :is(input, textarea) {
  outline: none;
}

.viewfinder {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.viewfinder[data-torch='true'] {
  filter: brightness(1.2);
}

.status-bar,
.home-bar {
  position: fixed;
  z-index: 100002;
  color: #0a1e33;
  pointer-events: none;
}
:is(.status-bar, .home-bar)[data-dark='true'] {
  color: #f2f6fa;
}
.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  box-sizing: border-box;
  height: var(--inset-top);
  padding: calc(var(--inset-top) / 4 - 5px) calc(var(--inset-top) * 0.65) 0
    calc(var(--inset-top) * 0.8);
  font:
    600 min(16px, var(--inset-top) * 0.65) Preview,
    sans-serif;
}
.status-bar svg {
  max-height: calc(var(--inset-top) * 0.8);
}
.status-bar::before {
  content: attr(data-time);
  flex: 1;
}
.home-bar {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: currentColor;
}

.system-scrim,
.home-screen {
  position: fixed;
  inset: 0;
  z-index: 100001;
  display: grid;
  place-items: center;
  background: #0006;
  font:
    600 17px/22px Preview,
    sans-serif;
}
.system-prompt {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  width: 264px;
  padding: 16px;
  border-radius: 28px;
  background: #f2f2f5;
  color: #111;
}
.system-prompt p {
  grid-column: span 2;
  margin: 6px 8px 12px;
}
.system-prompt button {
  height: 48px;
  border: 0;
  border-radius: 24px;
  background: #dedee3;
  color: #111;
  font: inherit;
  cursor: pointer;
}
.system-prompt button:last-child {
  background: #0a66e8;
  color: #fff;
}
.home-screen {
  background: #16406b linear-gradient(#16406b, #2f86b8);
}
.home-screen button {
  display: grid;
  justify-items: center;
  gap: 8px;
  border: 0;
  background: none;
  color: #fff;
  font:
    600 13px Preview,
    sans-serif;
  cursor: pointer;
}
.home-screen svg {
  box-sizing: content-box;
  padding: 16px;
  border-radius: 16px;
  background: #0a2342;
}
