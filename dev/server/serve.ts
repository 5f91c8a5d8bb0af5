import { get } from "node:http";

import { runServer } from "metro";

import { BUNDLE_URL, HOST, PREVIEW_URL } from "./address";
import { metroConfig } from "./metroConfig";

async function startServer(): Promise<void> {
  await runServer(metroConfig, { host: HOST, waitForBundler: true });
  console.log(`Sunsquat preview: ${PREVIEW_URL}`);
  console.log("Building the first bundle. This can take a few minutes.");

  get(BUNDLE_URL, (response) => {
    response.resume();
    console.log(
      response.statusCode === 200
        ? `The preview is ready: ${PREVIEW_URL}`
        : "The build failed. Fix the error, then reload the page.",
    );
  });
}

startServer().catch((error: Error) => {
  console.error(
    `Cannot serve ${PREVIEW_URL} (set PORT to change the port): ${error.message}`,
  );
  process.exit(1);
});
