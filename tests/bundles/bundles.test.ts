import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { describe, it } from "node:test";
import { gzipSync } from "node:zlib";

const EXPORT_DIRECTORY = path.resolve(__dirname, "../../apps/mobile/dist/bundles");
const MAX_BYTECODE_BYTES = 11_000_000;
const MAX_GZIPPED_WEB_BYTES = 1_300_000;

function readExportedFile(relativePath: string): Buffer {
  return readFileSync(path.join(EXPORT_DIRECTORY, relativePath));
}

/** Returns the bundles that `platform` loads before its first screen. */
function listInitialBundles(platform: string): string[] {
  if (platform === "web") {
    return (
      readExportedFile("index.html")
        .toString()
        .match(/(?<=<script src=")[^"]+/g) ?? []
    );
  }
  const { fileMetadata } = JSON.parse(readExportedFile("metadata.json").toString());
  return [fileMetadata[platform].bundle];
}

function listSourceFiles(platform: string): string[] {
  return listInitialBundles(platform).flatMap(
    (bundle) => JSON.parse(readExportedFile(`${bundle}.map`).toString()).sources,
  );
}

for (const platform of ["ios", "android", "web"]) {
  describe(`the ${platform} production bundle`, () => {
    it("contains the app and nothing from dev/ or tests/", () => {
      const ownFiles = listSourceFiles(platform).filter((file) => !file.includes("node_modules"));

      assert.ok(ownFiles.some((file) => file.endsWith("createApp.tsx")));
      assert.deepEqual(
        ownFiles.filter((file) => /\/(dev|tests|__tests__)\//.test(file)),
        [],
      );
    });

    it("is within its size limit", (context) => {
      const bundles = listInitialBundles(platform).map(readExportedFile);
      const isWeb = platform === "web";
      const byteCount = Buffer.concat(
        isWeb ? bundles.map((bundle) => gzipSync(bundle)) : bundles,
      ).length;
      const maxByteCount = isWeb ? MAX_GZIPPED_WEB_BYTES : MAX_BYTECODE_BYTES;

      context.diagnostic(`${byteCount} bytes`);
      assert.ok(
        byteCount <= maxByteCount,
        `${byteCount} bytes exceed the limit of ${maxByteCount}`,
      );
    });
  });
}
