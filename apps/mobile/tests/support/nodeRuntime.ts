import type { AxiosAdapter, AxiosStatic } from "axios";

type NodeRuntime = { require: NodeJS.Require; Blob: typeof Blob; FormData: typeof FormData };

/** Set by `environment.js`. Its `require` loads a module unmocked, with Node's own globals. */
export const { nodeRuntime } = globalThis as unknown as { nodeRuntime: NodeRuntime };

export const sendHttpRequest: AxiosAdapter = (request) => {
  const nodeAxios: AxiosStatic = nodeRuntime.require("axios");
  return nodeAxios.getAdapter("http")({ ...request, proxy: false });
};
