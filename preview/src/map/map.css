.fake-map {
  position: absolute;
  inset: 0;
  overflow: hidden;
  color-scheme: light;
  background: var(--land);
  cursor: grab;
  user-select: none;
  touch-action: none;
  --land: #f0eee7;
  --building: #e3e0d6;
  --street: #ffffff;
  --boulevard: #fbe7b4;
  --pin-border: #0a1e33;
  --park: #d9e8cd;
  --tree: #c3dbb3;
  --sea: #b5daf0;
  --quay: #f7f5ef;
  --hull: #ffffff;
  --cabin: #cfe0ec;
  --label: #4a84ab;
  --driver: #0b55d4;
  --gate: #0a2342;
  --on-gate: #ffffff;
}
.fake-map[data-color-scheme='dark'] {
  --land: #18232f;
  --building: #202d3c;
  --street: #2f3f53;
  --boulevard: #46566b;
  --pin-border: #ffc857;
  --park: #172f2c;
  --tree: #1d3c35;
  --sea: #0a2740;
  --quay: #46586d;
  --hull: #6b8098;
  --cabin: #3d526a;
  --label: #5d89b0;
  --driver: #7db5ff;
  --gate: #f2f6fa;
  --on-gate: #0a1e33;
}
.fake-map > svg {
  position: absolute;
  width: 100%;
  height: 100%;
}
.fake-map .land {
  fill: var(--land);
}
.fake-map .building {
  fill: var(--building);
}
.fake-map .street {
  fill: var(--street);
}
.fake-map .park {
  fill: var(--park);
}
.fake-map .tree {
  fill: var(--tree);
}
.fake-map .sea {
  fill: var(--sea);
}
.fake-map .quay {
  fill: var(--quay);
}
.fake-map .hull {
  fill: var(--hull);
}
.fake-map .cabin {
  fill: var(--cabin);
}
.fake-map .lighthouse {
  fill: #d9705f;
}
.fake-map :is(.hills, .boulevard, .coast-road, .promenade, .pier, .breakwater, .bearing) {
  fill: none;
  stroke-linejoin: round;
}
.fake-map[data-zoomed-out='true'] .town {
  opacity: 0.4;
}
.fake-map .hills {
  stroke: var(--park);
  stroke-width: 420;
}
.fake-map .boulevard {
  stroke: var(--boulevard);
  stroke-width: 22;
}
.fake-map .coast-road {
  stroke: var(--street);
  stroke-width: 76;
}
.fake-map .promenade {
  stroke: var(--building);
  stroke-width: 44;
}
.fake-map .pier {
  stroke: var(--quay);
  stroke-width: 5;
}
.fake-map .breakwater {
  stroke: var(--quay);
  stroke-width: 18;
}
.fake-map .marina-name {
  fill: var(--label);
  font:
    italic 15px Preview,
    sans-serif;
  letter-spacing: 2px;
  text-anchor: middle;
}
.fake-map .bearing {
  stroke: var(--driver);
  stroke-width: 3.5;
  stroke-linecap: round;
  stroke-dasharray: 0 9;
}
.fake-map .marker {
  position: absolute;
}
.fake-map .pin {
  position: absolute;
  bottom: 9px;
  translate: -50%;
  box-sizing: border-box;
  width: max-content;
  max-width: 124px;
  padding: 6px 11px;
  border: 2px solid var(--pin-border);
  border-radius: 12px;
  background: #ffc857;
  box-shadow: 0 3px 8px #0a1e3340;
  color: #0a1e33;
  font:
    700 16px/19px Preview,
    sans-serif;
  text-align: center;
}
.fake-map .pin::after {
  content: '';
  position: absolute;
  top: 100%;
  left: calc(50% - 7px);
  border: 7px solid transparent;
  border-top: 10px solid;
  border-top-color: inherit;
}
.fake-map .gate-pin {
  padding: 3px 8px;
  border-color: var(--gate);
  border-radius: 9px;
  background: var(--gate);
  color: var(--on-gate);
  font-size: 13px;
}
.fake-map :is(.halo, .driver-dot) {
  position: absolute;
  translate: -50% -50%;
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--driver);
}
.fake-map .halo {
  opacity: 0.2;
}
.fake-map .driver-dot {
  width: 15px;
  box-sizing: content-box;
  border: 3.5px solid #ffffff;
  box-shadow: 0 1px 4px #0a1e3359;
}
@media (prefers-reduced-motion: no-preference) {
  .fake-map[data-following='true'] :is(svg > g, .marker, .bearing) {
    transition:
      transform 1s linear,
      d 1s linear;
  }
}
