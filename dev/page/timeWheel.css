.time-wheel {
  --selection: light-dark(#e3dfff, #3a3388);
  --selected-text: light-dark(#1b1464, #e3dfff);
  --secondary-text: light-dark(#55536a, #b3afc6);

  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  color: var(--selected-text);
  color-scheme: light;
  font: 34px "Outfit-Medium";
  font-variant-numeric: tabular-nums;
  user-select: none;

  &.dark {
    color-scheme: dark;
  }
}

.wheel-column {
  flex: 0 1 84px;
  min-width: 0;
  text-align: center;
  touch-action: none;

  div {
    color: var(--secondary-text);
    font-size: 22px;
    line-height: 36px;
    cursor: pointer;

    &:first-child,
    &:last-child {
      font-size: 16px;
    }
  }

  input {
    display: block;
    width: 100%;
    height: 56px;
    padding: 0;
    border: 0;
    border-radius: 16px;
    background: var(--selection);
    color: inherit;
    font: inherit;
    text-align: inherit;
    touch-action: none;
  }
}

.day-periods {
  display: grid;
  margin-left: 6px;

  button {
    width: 52px;
    height: 48px;
    border: 0;
    border-radius: 16px;
    background: none;
    color: var(--secondary-text);
    font: 16px "Outfit-Medium";
    cursor: pointer;

    &[aria-pressed="true"] {
      background: var(--selection);
      color: inherit;
    }
  }
}
