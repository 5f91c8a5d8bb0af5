html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
  flex-direction: column;
}

/*
 * A page cannot set env(safe-area-inset-*). react-native-safe-area-context reads
 * those values from this element's padding.
 */
body > [style*="safe-area-inset"] {
  padding: 44px 0 20px !important;

  @media (height < 640px) {
    padding: 24px 0 0 !important;
  }
}

/* A phone's scroll bars take no space. */
* {
  scrollbar-width: none;
}

/* frame/fontScaling.ts sets the attribute and both properties. */
[data-font-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}

.build-status {
  position: fixed;
  inset: 0;
  align-content: center;
  padding: 24px;
  overflow: auto;
  background: #15113a;
  color: #fff;
  font:
    15px/22px Roboto,
    system-ui,
    sans-serif;
  text-align: center;

  h1 {
    font: 24px "Outfit-Medium";
  }

  &.failed p {
    color: #ffb4ab;
    font: 12px/18px monospace;
    overflow-wrap: anywhere;
    text-align: left;
    white-space: pre-wrap;
  }
}
