/* Its own stacking context keeps Leaflet's panes below the app's buttons and dialogs. */
.map {
  position: absolute;
  z-index: 0;
  color: var(--muted);
  font:
    14px/18px SourceSans3-Regular,
    system-ui,
    sans-serif;
}

.map .leaflet-container {
  z-index: 0;
  background: var(--sea);
  font: inherit;
}

.map .leaflet-townNames-pane {
  z-index: 450;
}

/* The panes would cover a ring on the map itself. */
.map:has(.leaflet-container:focus-visible)::after {
  content: '';
  position: absolute;
  inset: 0;
  border: 3px solid var(--ink);
  pointer-events: none;
}

.map-town {
  border-radius: 50%;
  background: currentColor;
}

.map-town span {
  position: absolute;
  /* Plain muted lacks a contrast of 4.5 on the sea. */
  color: color-mix(in srgb, var(--muted) 80%, var(--ink));
  white-space: nowrap;
}

.map-pin {
  display: block;
  padding: 0;
  border: 0;
  border-radius: 4px;
  background: none;
  cursor: pointer;
  pointer-events: auto;
}

.map-credit:not(:empty) {
  position: absolute;
  right: 0;
  bottom: 0;
  padding: 0 6px;
  background: var(--ground);
  font-size: 12px;
}
