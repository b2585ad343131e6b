.preview * {
  box-sizing: border-box;
}
:where(.preview) :where(h2, h3, p, ul, ol, dl, dd) {
  margin: 0;
  padding: 0;
  list-style: none;
}
:where(.preview) :where(button, input, select) {
  color: inherit;
  font: inherit;
}
.preview :is(button, select, [role='switch']):enabled {
  cursor: pointer;
}
.preview button:disabled {
  opacity: 0.5;
}
.preview :focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}
.preview h2 {
  font:
    700 19px/24px Preview,
    sans-serif;
  letter-spacing: -0.3px;
}
.preview h3 {
  font:
    600 15px/20px Preview,
    sans-serif;
}
.preview b {
  font-weight: 600;
}
.preview code {
  color: var(--text);
  font:
    600 13px/20px Preview,
    sans-serif;
  overflow-wrap: anywhere;
  user-select: all;
}
.preview .muted {
  color: var(--textMuted);
  font-size: 13px;
  line-height: 18px;
}
.preview .warning {
  color: var(--warning);
}
.preview .grow {
  display: grid;
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}
.preview :is(.row, .actions, header) {
  display: flex;
  align-items: center;
  gap: 8px;
}
.preview header > :is(h2, h3) {
  flex: 1;
}
.preview .actions {
  flex-wrap: wrap;
}
.preview .actions:empty {
  display: none;
}
.preview :is(.stack, form, .card, dialog[open]) {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 10px;
}

.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  grid-auto-rows: max-content;
  gap: 10px;
  padding: 12px 12px 24px;
  overflow-y: auto;
}
.column > header {
  height: 40px;
  padding-left: 6px;
}
.preview .column > header select {
  padding-right: 28px;
  background-color: var(--surface);
  font-weight: 600;
}
.card {
  padding: 14px;
  border-radius: 18px;
  background: var(--surface);
}
.card .subtitle {
  margin-top: -8px;
  color: var(--textMuted);
}

.preview .button {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: 36px;
  height: 36px;
  padding: 0 10px;
  border: 0;
  border-radius: 11px;
  background: var(--surfaceMuted);
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
}
.preview .button:enabled:hover {
  filter: brightness(0.95);
}
.preview .button:enabled:active {
  scale: 0.98;
}
.preview .button[data-variant='primary'] {
  background: var(--primary);
  color: var(--onPrimary);
}
.preview .button[data-variant='danger'] {
  background: var(--dangerMuted);
  color: var(--danger);
}

.pill {
  flex: none;
  padding: 2px 9px;
  border-radius: 12px;
  font-size: 12px;
  font-weight: 600;
}
.notice {
  padding: 10px 12px;
  border-radius: 12px;
  overflow-wrap: anywhere;
}
.preview [data-tone='neutral'] {
  background: var(--surfaceMuted);
  color: var(--textMuted);
}
.preview [data-tone='primary'] {
  background: var(--primaryMuted);
  color: var(--primary);
}
.preview [data-tone='success'] {
  background: var(--successMuted);
  color: var(--success);
}
.preview [data-tone='warning'] {
  background: var(--warningMuted);
  color: var(--warning);
}
.preview [data-tone='danger'] {
  background: var(--dangerMuted);
  color: var(--danger);
}

.preview :is(.choices, .divided):empty {
  display: none;
}
.preview .choices {
  max-height: 216px;
  margin: 0 -8px -6px;
  overflow-y: auto;
}
.choices button {
  display: flex;
  align-items: center;
  gap: 8px;
  width: 100%;
  padding: 7px 8px;
  border: 0;
  border-radius: 12px;
  background: none;
  text-align: left;
}
.choices button:is(:enabled:hover, [aria-pressed='true']) {
  background: var(--background);
}
.choices button[aria-pressed='true'] {
  box-shadow: inset 0 0 0 1.5px var(--primary);
}
.divided > li {
  padding: 7px 0;
  border-top: 1px solid var(--border);
}

.preview dialog {
  width: 620px;
  padding: 20px;
  border: 0;
  border-radius: 24px;
  background: var(--surface);
  color: inherit;
}
.preview dialog::backdrop {
  background: var(--scrim);
}
.preview dialog [type='submit'] {
  height: 44px;
  margin-top: 6px;
  font-size: 14px;
}
