// Usage: npm run generate:icons
import { writeAndroidResources } from "./android";
import { writeIosAssets } from "./ios";

writeAndroidResources();
writeIosAssets().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
