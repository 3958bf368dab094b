export { expect } from "@playwright/test";

export { CV_PATH } from "../../support/fixtureFiles";
export type { TestMember, TestServer } from "../../support/TestServer";
export { captureScreen } from "./captureScreen";
export { test } from "./fixtures";
export { failRequests, holdRequests, setOnline } from "./forceStates";
export { openApp } from "./openApp";
export { serveWebExport } from "./serveWebExport";
export { VIEWPORTS } from "./viewports";
