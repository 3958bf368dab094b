import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "../../services/api/openapi.json",
  output: "src/generated",
  logs: { file: false },
  plugins: [
    "@hey-api/typescript",
    { name: "@hey-api/client-axios", throwOnError: true },
    { name: "zod", requests: false, dates: { offset: true } },
    // `client: false` makes `client` a required argument of every call, so there is no global state.
    { name: "@hey-api/sdk", client: false, auth: false, validator: { response: "zod" } },
    { name: "@tanstack/react-query", infiniteQueryOptions: false, infiniteQueryKeys: false },
  ],
});
