.static-map {
  position: absolute;
  width: 100%;
  height: 100%;
}

div.map-marker {
  pointer-events: none;
}

/* Adds the anti-aliased edges of adjacent tiles together, which hides the seam at a fractional zoom. */
.leaflet-container canvas.leaflet-tile {
  mix-blend-mode: plus-lighter;
}

.map-marker {
  position: absolute;
  display: flex;
  width: max-content;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  translate: -50% -50%;
  animation-name: map-marker-fade-in;
}

.map-marker[data-anchor='bottom'] {
  translate: -50% -100%;
}

@keyframes map-marker-fade-in {
  from {
    opacity: 0;
  }
}

.map-credit {
  position: absolute;
  left: 0;
  margin: 6px 8px;
  padding: 2px 5px;
  border-radius: 4px;
  font:
    10px Inter,
    sans-serif;
  pointer-events: none;
}
