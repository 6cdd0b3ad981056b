.map-light {
  --sea: #c5e1f5;
  --ink: #334155;
  --paper: #ffffff;
  --halo: #f3f1ea;
}
.map-dark {
  --sea: #0b1626;
  --ink: #cbd5e1;
  --paper: #1e293b;
  --halo: #111c2d;
}

.map,
.map .map-canvas {
  position: absolute;
  inset: 0;
}

.map .map-canvas {
  z-index: 0;
  background: var(--sea);
  font-family: system-ui, sans-serif;
}

.map .leaflet-container .leaflet-control-attribution {
  background: var(--paper);
  color: var(--ink);
  font-size: 10px;
  border-top-left-radius: 6px;
}

.map-town {
  border-radius: 50%;
  background: var(--ink);
}

.map-town span::after {
  content: attr(data-name);
  position: absolute;
  top: 3px;
  left: 2px;
  transform: translateX(-50%);
  white-space: nowrap;
  font-size: 12px;
  font-weight: 500;
  color: var(--ink);
  text-shadow:
    0 0 2px var(--halo),
    0 0 3px var(--halo);
}

.map-marker {
  position: absolute;
  transform: translate(-50%, -50%);
  display: flex;
  align-items: center;
  justify-content: center;
  width: max-content;
  padding: 0;
  border: 0;
  background: none;
}

button.map-marker {
  min-width: 44px;
  min-height: 44px;
  cursor: pointer;
}

button.map-marker:active,
.map-zoom button:active {
  opacity: 0.7;
}

.map-zoom {
  position: absolute;
  top: 50%;
  right: 12px;
  transform: translateY(-50%);
  display: grid;
  border: 1px solid rgb(148 163 184 / 40%);
  border-radius: 12px;
  box-shadow: 0 2px 8px rgb(15 23 42 / 25%);
  background: var(--paper);
}

.map-zoom button {
  width: 44px;
  height: 44px;
  border: 0;
  background: none;
  color: var(--ink);
  font:
    22px system-ui,
    sans-serif;
  cursor: pointer;
}
