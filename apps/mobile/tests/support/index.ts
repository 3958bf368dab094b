export type { TestMember } from "../../../../tests/support/TestServer";
export { FakeDevice } from "./FakeDevice";
export { expectToast, fillField, pressButton, pressControl, submitSignIn } from "./interactions";
export { extractPdfPages } from "./pdf";
export { renderApp, type TestApp } from "./renderApp";
export { setUpServer, startServer } from "./setUpServer";
