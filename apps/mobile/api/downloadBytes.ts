import type { Client } from "@crewgrid/api-client";
import type { AxiosResponseHeaders } from "axios";

import { FILE_TRANSFER_TIMEOUT_MS } from "./createApiClient";

function parseErrorEnvelope(body: ArrayBuffer, headers: AxiosResponseHeaders, status = 0): unknown {
  const isErrorEnvelope = status >= 400 && headers["content-type"] === "application/json";
  return isErrorEnvelope ? JSON.parse(new TextDecoder().decode(body)) : body;
}

/** Downloads `url`, a path on the server, without decoding it, so a byte-order mark survives. */
export async function downloadBytes(client: Client, url: string): Promise<Uint8Array<ArrayBuffer>> {
  const { data } = await client.get<ArrayBuffer, unknown, true>({
    url,
    responseType: "arraybuffer",
    transformResponse: parseErrorEnvelope,
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  return new Uint8Array(data);
}
