:root {
  color-scheme: light dark;
  --page: light-dark(#d9d6e4, #08070d);
  --surface: light-dark(#fbf8ff, #1a1826);
  --control: light-dark(#ece8f8, #2b2840);
  --text: light-dark(#1b1a24, #e7e3f2);
  --secondary-text: light-dark(#55536a, #b3afc6);
  --primary: light-dark(#4f47a8, #c6c0ff);
  --error: light-dark(#ba1a1a, #ffb4ab);
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  height: 100dvh;
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    14px/20px Roboto,
    system-ui,
    sans-serif;
}

iframe {
  display: block;
  width: 100vw;
  height: 100dvh;
  border: 0;
}

@media (width >= 760px) {
  iframe,
  #panel {
    height: min(844px, 100dvh - 40px);
  }

  iframe {
    width: 390px;
    border-radius: 36px;
    box-shadow: 0 0 0 8px light-dark(#1b1a24, #35324a);
  }

  #panel {
    width: 310px;
    margin-left: 32px;
  }
}
