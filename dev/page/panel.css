aside {
  box-sizing: border-box;
  max-height: 100%;
  padding: 20px;
  overflow-y: auto;
  border-radius: 24px;
  background: var(--surface);
  accent-color: var(--primary);
  scrollbar-width: thin;

  h1 {
    margin: 0 0 16px;
    font: 22px/28px "Outfit-SemiBold";
  }

  h2,
  summary {
    margin: 0;
    color: var(--primary);
    font: 15px/20px "Outfit-SemiBold";
  }

  summary {
    cursor: pointer;
  }

  details section {
    margin: 16px 0 0;
  }

  section {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 6px;
    margin-bottom: 20px;
  }

  header,
  label,
  p,
  .full-width {
    grid-column: 1 / -1;
  }

  header,
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 26px;
  }

  output {
    color: var(--secondary-text);
    font-size: 12px;
    font-variant-numeric: tabular-nums;
  }

  button,
  select,
  .file-button {
    min-height: 36px;
    padding: 0 6px;
    border: 0;
    border-radius: 12px;
    background: var(--control);
    color: inherit;
    font: inherit;
    font-weight: 500;
    cursor: pointer;

    &:disabled,
    &:has(:disabled) {
      opacity: 0.45;
      pointer-events: none;
    }

    &:hover {
      background: color-mix(in srgb, var(--primary) 12%, var(--control));
    }

    &:active {
      background: color-mix(in srgb, var(--primary) 24%, var(--control));
    }
  }

  .file-button {
    justify-content: center;

    &:has(:focus-visible) {
      outline: auto;
    }

    input {
      width: 1px;
      opacity: 0;
    }
  }

  [type="checkbox"] {
    width: 18px;
    height: 18px;
  }

  [role="alert"] {
    margin: 0;
    color: var(--error);
    font-size: 13px;
    overflow-wrap: anywhere;
  }
}

/* The handle lies within the smallest top inset, where the app has no controls. */
.handle {
  position: fixed;
  top: 0;
  left: calc(50% - 44px);
  width: 88px;
  height: 24px;
  border: 0;
  border-radius: 0 0 12px 12px;
  background: #35324a;
  color: #fff;
  font: 12px "Outfit-Medium";
  cursor: pointer;

  @media (width >= 760px) {
    display: none;
  }
}

@media (width < 760px) {
  aside {
    position: fixed;
    inset: auto 0 0;
    max-height: 55dvh;
    border-radius: 24px 24px 0 0;
    box-shadow: 0 0 32px #0006;
  }

  .handle[aria-expanded="false"] + aside {
    display: none;
  }
}
