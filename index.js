// Hermes lacks Intl.PluralRules, which i18next needs when it initializes.
import "intl-pluralrules";

import { AppRegistry } from "react-native";

import { name as appName } from "./app.json";
import { App } from "./src/app/App";
import { createRuntime } from "./src/app/runtime/createRuntime";
import { registerBackgroundHandlers } from "./src/core/platform/adapters/backgroundHandlers";
import { createServices } from "./src/core/platform/adapters/createServices";

const runtime = createRuntime(createServices());

function Root() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerBackgroundHandlers(() => runtime.reconcile());
