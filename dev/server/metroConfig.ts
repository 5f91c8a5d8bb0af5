import path from "node:path";

import { getDefaultConfig, mergeConfig } from "@react-native/metro-config";

import { PORT } from "./address";

const PROJECT_ROOT = path.resolve(__dirname, "../..");
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, "output");
const defaultConfig = getDefaultConfig(PROJECT_ROOT);

export const metroConfig = mergeConfig(defaultConfig, {
  resolver: {
    // Metro serves every asset at /assets/<path>, which covers the pages, fonts and sounds.
    assetExts: [...defaultConfig.resolver.assetExts, "css", "ogg"],
    // The watcher crashes on a directory that is removed at once, as test runs do there.
    blockList: new RegExp(`^${OUTPUT_DIRECTORY.replace(/\W/g, "\\$&")}`),
    platforms: ["web"],
    resolverMainFields: ["browser", "module", "main"],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === "react-native" ? "react-native-web" : moduleName,
        platform,
      ),
  },
  server: {
    port: PORT,
    rewriteRequestUrl: (url) =>
      url === "/" ? "/assets/dev/page/index.html" : url,
  },
  transformer: {
    assetRegistryPath: "react-native-web/dist/modules/AssetRegistry",
  },
  watchFolders: [PROJECT_ROOT],
});
