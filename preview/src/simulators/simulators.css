.facts > div {
  display: grid;
  grid-template-columns: 72px 1fr;
  gap: 8px;
  padding: 6px 0;
  border-top: 1px solid var(--border);
}
.facts dt {
  color: var(--textMuted);
  font-size: 13px;
}

.crew-map {
  position: relative;
  height: 280px;
  overflow: hidden;
  border-radius: 18px;
}
.preview .crew-map .button {
  position: absolute;
  right: 10px;
  bottom: 10px;
  background: var(--surface);
}

/* A reversed column keeps the scroll position at the newest message. */
.thread {
  display: flex;
  flex-direction: column-reverse;
  max-height: 220px;
  overflow-y: auto;
}
.thread:not(:has(li)) {
  display: none;
}
.thread ol {
  display: grid;
  gap: 6px;
}
.thread li {
  display: grid;
  justify-items: start;
  padding-right: 28px;
}
.thread li[data-own='true'] {
  justify-items: end;
  padding: 0 0 0 28px;
}
.thread small {
  color: var(--textMuted);
  font-size: 12px;
}
.thread p {
  padding: 7px 11px;
  border-radius: 14px;
  background: var(--surfaceMuted);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.thread [data-own='true'] p {
  background: var(--primary);
  color: var(--onPrimary);
}

.line-fields {
  display: grid;
  grid-template-columns: 3fr 70px 70px 2fr auto;
  gap: 8px;
}
.line-fields:has(label) .button {
  margin-top: 23px;
}

.proof {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-items: start;
  gap: 16px;
}
.proof img {
  width: 100%;
  border-radius: 14px;
}
.proof .signature {
  height: 150px;
  border: 1px solid var(--border);
  background: var(--paper);
  object-fit: contain;
}
