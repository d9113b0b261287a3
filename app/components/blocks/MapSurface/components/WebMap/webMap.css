/* The few rules that MapLibre needs. Its own sheet is mostly icons for controls that this app does not use. */
.maplibregl-map { position: absolute; inset: 0; overflow: clip; -webkit-tap-highlight-color: transparent; }
.maplibregl-canvas { position: absolute; left: 0; top: 0; }
.maplibregl-canvas-container.maplibregl-interactive { cursor: grab; user-select: none; }
.maplibregl-canvas-container.maplibregl-interactive:active { cursor: grabbing; }
.maplibregl-canvas-container.maplibregl-touch-drag-pan .maplibregl-canvas,
.maplibregl-canvas-container.maplibregl-touch-drag-pan .map-marker { touch-action: none; }
.maplibregl-canvas:focus { outline: none; }
.maplibregl-canvas:focus-visible { outline: 3px solid var(--map-focus); outline-offset: -3px; }

.map-marker {
  position: absolute; left: 0; top: 0; display: grid; place-items: center; transform: translate(-50%, -50%);
  will-change: translate; pointer-events: none;
}
.map-pin { padding: 0; border: 0; border-radius: 50%; background: none; cursor: pointer; pointer-events: auto; }
.map-pin:focus-visible { outline: 3px solid var(--map-focus); outline-offset: 1px; }
.map-pin:active { filter: brightness(0.85); }
.map-pin[inert] { opacity: 0; pointer-events: none; }

@media (prefers-reduced-motion: no-preference) {
  .map-pin { transition: opacity 250ms ease-in; }
  .map-pin > * { transition: scale 120ms ease-out; }
  .map-pin:hover > * { scale: 1.05; }
}
