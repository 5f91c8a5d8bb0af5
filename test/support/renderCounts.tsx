import { render, screen } from "@testing-library/react-native";
import { Profiler } from "react";

import { App } from "../../src/app/App";
import { advanceClockAndRender } from "./renderApp";
import { type PhoneSetup, setUpPhone } from "./startApp";

/** Renders the app, and returns a function that counts the React commits that an action causes. */
export async function renderProfiledApp(setup?: PhoneSetup) {
  const phone = setUpPhone(setup);
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App runtime={phone.openApp()} />
    </Profiler>,
  );
  await advanceClockAndRender();

  async function countCommits(action: () => Promise<void>) {
    onRender.mockClear();
    await action();
    return onRender.mock.calls.length;
  }
  return { phone, countCommits };
}

/** Lists the text of the elements that `action` renders, whether or not that text changed. */
export async function listRenderedTexts(action: () => Promise<void>) {
  const listTextProps = () =>
    screen
      .getAllByText(/./, { includeHiddenElements: true })
      .map(({ props }) => props);
  const previousProps = new Set(listTextProps());
  await action();
  return listTextProps()
    .filter((props) => !previousProps.has(props))
    .map(({ children }) => children);
}
