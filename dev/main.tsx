import { createRoot } from "react-dom/client";

import { App } from "../src/app/App";
import { createFakePhone } from "../test/fakes/fakePhone";

const phone = createFakePhone({
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
});

createRoot(document.getElementById("app") as HTMLElement).render(
  <App runtime={phone.openApp()} />,
);
