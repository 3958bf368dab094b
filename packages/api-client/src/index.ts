import type * as operations from "./generated/sdk.gen";

export * from "./generated";
export * from "./generated/@tanstack/react-query.gen";
export { createClient, type Client } from "./generated/client";
export * from "./generated/zod.gen";

export type OperationName = keyof typeof operations;
