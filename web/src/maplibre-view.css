/* Keeps the z-indexes of the markers below the controls of the app. */
.maplibregl-map {
  isolation: isolate;
}

.maplibregl-map .maplibregl-ctrl-bottom-right {
  z-index: 10;
  font:
    11px/20px InterRegular,
    sans-serif;
}

.maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-attrib {
  border-top-left-radius: 8px;
  background-color: rgb(255 255 255 / 90%);
}

.map-marker {
  display: flex;
  padding: 0;
  border: 0;
  border-radius: 24px;
  background: none;
  cursor: pointer;
}

@media (prefers-color-scheme: dark) {
  .maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-attrib,
  .maplibregl-map .maplibregl-ctrl-attrib a {
    background-color: rgb(0 0 0 / 80%);
    color: white;
  }
}
