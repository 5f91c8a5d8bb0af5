// Metro resolves this module to createServices.android.ts or createServices.ios.ts.
export { createServices } from "./createServices.android";
