/* The colour variables are the app's tokens, set by PreviewPage. */
.preview {
  display: grid;
  --phone-scale: 1;
  grid-template-columns: 296px calc(406px * var(--phone-scale) + 20px) minmax(340px, 860px);
  grid-template-rows: minmax(0, 1fr);
  justify-content: safe center;
  width: 100%;
  height: 100vh;
  overflow: auto hidden;
  background: var(--background);
  color: var(--text);
  font:
    14px/20px Preview,
    sans-serif;
  font-variant-numeric: tabular-nums;
}
.stage {
  display: grid;
  place-content: safe center;
  padding: 12px 0;
  overflow: hidden auto;
}
.stage,
.column,
.simulators,
.choices,
.thread {
  scrollbar-width: thin;
  scrollbar-color: var(--border) transparent;
}
.simulators {
  overflow-y: auto;
}
/* The app's window stays 390 x 844. Only its picture shrinks to fit a short screen. */
@media (max-height: 884px) {
  .preview {
    --phone-scale: 0.86;
  }
  /* Scaling one layer leaves no seams between the app's views. */
  .phone-frame {
    will-change: transform;
  }
}
@media (max-height: 764px) {
  .preview {
    --phone-scale: 0.74;
  }
}
@media (min-width: 1400px), (min-width: 1260px) and (max-height: 764px) {
  .simulators {
    display: grid;
    grid-template: minmax(0, 1fr) / 1fr 1fr;
  }
  .simulators > :first-child {
    padding-right: 6px;
  }
  .simulators > :last-child {
    padding-left: 6px;
  }
}

.phone-frame {
  margin: calc(430px * (var(--phone-scale) - 1)) calc(203px * (var(--phone-scale) - 1));
  scale: var(--phone-scale);
  position: relative;
  overflow: hidden;
  border: 8px solid #0a1422;
  border-radius: 54px;
  background: #0a1422;
  box-shadow: 0 0 0 1.5px #475a6f;
}
.phone-frame iframe {
  display: block;
  border: 0;
  border-radius: 46px;
}

.preview .banner {
  position: absolute;
  inset: 50px 10px auto;
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 14px;
  border: 0;
  border-radius: 22px;
  background: var(--surface);
  box-shadow: 0 6px 28px #07111d59;
  text-align: left;
  animation: show-banner 4s;
}
.banner svg {
  flex: none;
  box-sizing: content-box;
  padding: 9px;
  border-radius: 10px;
  background: var(--brand);
  color: var(--accent);
}
@keyframes show-banner {
  0%,
  100% {
    translate: 0 -140px;
  }
  7%,
  93% {
    translate: 0;
  }
}

.login-code output {
  font:
    700 28px/34px Preview,
    sans-serif;
  letter-spacing: 4px;
  user-select: all;
}
.login-code {
  display: grid;
  justify-items: center;
  padding: 10px;
  border-radius: 12px;
  background: var(--accent);
  color: var(--onAccent);
  font-size: 13px;
  overflow-wrap: anywhere;
}
