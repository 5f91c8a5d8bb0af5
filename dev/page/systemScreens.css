/* The app stays mounted, but neither a pointer, the keyboard nor a screen reader reaches it. */
body:has(.system-screen) > :not(#system) {
  visibility: hidden;
}

.system-screen {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  padding: 12vh 16px 40px;
  background: linear-gradient(#1c2230, #39445c);
  color: #fff;
  font:
    16px/22px Roboto,
    system-ui,
    sans-serif;
  text-align: center;

  time {
    font-size: 64px;
    line-height: 76px;
  }

  h1 {
    margin: 0 0 32px;
    font-size: 28px;
    font-weight: 400;
  }

  p {
    margin: 0;
  }

  ul {
    display: grid;
    gap: 8px;
    margin: 32px 0 16px;
    padding: 0;
    overflow-y: auto;
    list-style: none;
  }

  button,
  label {
    padding: 14px 20px;
    border: 0;
    border-radius: 24px;
    background: #ffffff24;
    color: inherit;
    font: inherit;
    cursor: pointer;

    &:active {
      background: #ffffff40;
    }
  }

  li button {
    display: grid;
    width: 100%;
    overflow-wrap: anywhere;
    text-align: left;
  }

  label {
    display: flex;
    justify-content: space-between;
  }

  input {
    width: 20px;
    margin: 0;
  }

  footer {
    margin-top: auto;
  }
}
