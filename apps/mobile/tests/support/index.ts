export type { TestMember, TestServer } from "../../../../tests/support/TestServer";
export { FakeDevice } from "./FakeDevice";
export { expectToast, fillField, pressButton, pressControl, submitSignIn } from "./interactions";
export { extractPdfPages, printWithChromium } from "./pdf";
export { renderApp, type TestApp } from "./renderApp";
export { setUpServer, startServer } from "./setUpServer";
