import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";

export type ServerOptions = {
  /** Seeds the demo data. */
  isDemo?: boolean;
  /** The web version's address, which links in mail use. */
  appUrl?: string;
  newsFeedUrl?: string;
  instanceCount?: number;
};

export type ServerProcess = {
  apiUrl: string;
  controlUrl: string;
  instanceUrls: string[];
  stop: () => Promise<void>;
};

/** Leaves out the warning of a news feed that a test makes fail. */
const LOG_FILTER = "warn,sqlx=error,crewgrid_api::features::news=error";

const serverDirectory = path.resolve(__dirname, "../../services/api");
const targetDirectory = path.resolve(serverDirectory, process.env.CARGO_TARGET_DIR ?? "target");
const binaryPath = path.join(targetDirectory, "debug/crewgrid-dev");

function formatArguments({ isDemo, appUrl, newsFeedUrl, instanceCount }: ServerOptions): string[] {
  return [
    "test-server",
    ...(isDemo ? ["--demo"] : []),
    ...(appUrl ? ["--app-url", appUrl] : []),
    ...(newsFeedUrl ? ["--news-feed-url", newsFeedUrl] : []),
    ...(instanceCount ? ["--instances", String(instanceCount)] : []),
  ];
}

/** Starts the real server on a free port, with a database that it drops when its stdin closes. */
export async function spawnServer(options: ServerOptions): Promise<ServerProcess> {
  const child = spawn(binaryPath, formatArguments(options), {
    env: { RUST_LOG: LOG_FILTER, ...process.env },
    stdio: ["pipe", "pipe", "inherit"],
  });
  await once(child, "spawn").catch((cause) => {
    throw new Error(`Cannot start ${binaryPath}; run "npm run build:server"`, { cause });
  });
  const exitEvent = once(child, "exit");

  async function stop(): Promise<void> {
    child.stdin.end();
    await exitEvent;
  }

  const [firstLine] = await Promise.race([once(createInterface(child.stdout), "line"), exitEvent]);
  if (typeof firstLine !== "string") {
    throw new Error(`${binaryPath} exited with code ${child.exitCode} before printing its address`);
  }
  return { ...JSON.parse(firstLine), stop };
}
