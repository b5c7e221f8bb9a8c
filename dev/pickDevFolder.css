.folder-picker {
  box-sizing: border-box;
  width: 360px;
  padding: 24px 24px 16px;
  border: 0;
  border-radius: 28px;
  background: var(--surface);
  color: var(--onSurface);

  &::backdrop {
    background: var(--scrim);
  }

  form {
    display: grid;
    gap: 8px;
  }

  h2 {
    margin: 0 0 8px;
    font: 20px/28px Inter-SemiBold;
  }

  button {
    min-height: 52px;
    padding: 0 16px;
    border: 0;
    border-radius: 12px;
    outline-color: var(--primary);
    background: var(--surfaceContainerHigh);
    color: inherit;
    font: 16px Inter-Regular;
    text-align: start;
    cursor: pointer;
  }

  button:hover {
    background: var(--primaryContainer);
  }

  button:last-child {
    justify-self: end;
    background: none;
    color: var(--primary);
    font: 14px Inter-SemiBold;
  }
}
