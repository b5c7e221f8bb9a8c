.tooltip {
  position: fixed;
  /* Above the dialogs of react-native-web. */
  z-index: 10000;
  box-sizing: border-box;
  width: max-content;
  max-width: 320px;
  padding: 6px 10px;
  border-radius: 8px;
  background: var(--onSurface);
  color: var(--surface);
  font: 12px/16px Inter-Regular;
  overflow-wrap: anywhere;
  pointer-events: none;
}
