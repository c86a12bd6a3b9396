.leaflet-container .leaflet-bar {
  overflow: hidden;
  border: 0;
  border-radius: 14px;
  box-shadow: var(--shadow);
}

.leaflet-container.leaflet-container .leaflet-bar a {
  width: 44px;
  height: 44px;
  line-height: 44px;
}

.leaflet-container .leaflet-tooltip {
  padding: 2px 8px;
  border: 0;
  border-radius: 8px;
  font-size: 11px;
}

.leaflet-container .leaflet-tooltip::before {
  display: none;
}
