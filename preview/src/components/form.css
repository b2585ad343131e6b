.preview :is(input:not([type='checkbox']), select) {
  min-width: 0;
  height: 36px;
  padding: 0 10px;
  border: 1px solid var(--border);
  border-radius: 11px;
}
:where(.preview) :where(input, select) {
  background: var(--background);
}
.preview .card .row > select {
  width: 124px;
  height: 30px;
  padding: 0 20px 0 8px;
  font-size: 13px;
}
.preview select {
  padding-right: 26px;
  background-image: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 10 6'%3E%3Cpath d='m1 1 4 4 4-4' fill='none' stroke='%237689a0' stroke-width='1.6'/%3E%3C/svg%3E");
  background-position: right 9px center;
  background-size: 10px;
  background-repeat: no-repeat;
  appearance: none;
}
.preview input[aria-invalid='true'] {
  border-color: var(--danger);
}
.preview input:disabled {
  color: var(--textMuted);
}
.preview [role='switch'] {
  flex: none;
  width: 38px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  background: radial-gradient(circle, var(--surface) 8px, transparent 8.5px) 0 / 22px no-repeat
    var(--textMuted);
  appearance: none;
  transition: background 160ms;
}
.preview [role='switch']:checked {
  background-color: var(--primary);
  background-position: 100%;
}

.field {
  display: grid;
  align-content: start;
  gap: 3px;
  min-width: 0;
}
.field > :is(label, span) {
  color: var(--textMuted);
  font-size: 12px;
  font-weight: 600;
}
.field small {
  color: var(--danger);
}
.fields {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  gap: 8px;
}
.inline-form {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 8px;
}
