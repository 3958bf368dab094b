import {
  createClient,
  getMe,
  login,
  type Category,
  type Client,
  type User,
} from "@crewgrid/api-client";
import axios, { type AxiosError, type AxiosInstance, type AxiosRequestConfig } from "axios";
import { setTimeout as sleep } from "node:timers/promises";

import { spawnServer, type ServerOptions, type ServerProcess } from "./spawnServer";

const DEMO_PASSWORD = "crewgrid-demo";
const MAIL_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 100;

type DemoAccount = "member" | "free-admin" | "premium-admin" | "moderator";

type Mail = { recipient: string; subject: string; text: string };

type Push = { userId: string; title: string; body: string; link: string };

export type TestMember = {
  id: string;
  name: string;
  email: string;
  password: string;
  accessToken: string;
  user: User;
  /** Acts as this member: `createPost({ client: member.client, body })`. */
  client: Client;
};

type MemberOptions = { name?: string; categories?: Category[] };

/** An `AxiosError` omits the response body from its message, and jest cannot serialize it. */
function describeFailure({ config, response, message }: AxiosError): never {
  const error = new Error(
    `${config?.method} ${config?.url}: ${message} ${JSON.stringify(response?.data)}`,
  );
  throw Object.assign(error, { response: { status: response?.status, data: response?.data } });
}

/** The real server on a database of its own, with its fake mailer, push gateway and clock. */
export class TestServer {
  private serverProcess: ServerProcess | undefined;

  constructor(private readonly httpAdapter: AxiosRequestConfig["adapter"] = "http") {}

  async start(options: ServerOptions = {}): Promise<void> {
    this.serverProcess = await spawnServer(options);
  }

  async stop(): Promise<void> {
    await this.serverProcess?.stop();
  }

  get apiUrl(): string {
    return this.requireProcess().apiUrl;
  }

  get instanceUrls(): string[] {
    return this.requireProcess().instanceUrls;
  }

  createClient(accessToken?: string): Client {
    const client = createClient({
      baseURL: this.apiUrl,
      adapter: this.httpAdapter,
      proxy: false,
      headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
      throwOnError: true,
    });
    client.instance.interceptors.response.use(undefined, describeFailure);
    return client;
  }

  /** Creates a member who has confirmed their address and finished onboarding. */
  async createMember(options: MemberOptions = {}): Promise<TestMember> {
    const { data } = await this.createControlClient().post("/members", options);
    return this.loadMember(data.accessToken, data.password);
  }

  async createModerator(options: MemberOptions = {}): Promise<TestMember> {
    const { email, accessToken, password } = await this.createMember(options);
    await this.createControlClient().post("/moderators", { email });
    return this.loadMember(accessToken, password);
  }

  /** Returns the member with a new access token, as on another device. */
  async signIn({ email, password }: { email: string; password: string }): Promise<TestMember> {
    const { data } = await login({ client: this.createClient(), body: { email, password } });
    return this.loadMember(data.accessToken, password);
  }

  signInToDemo(account: DemoAccount): Promise<TestMember> {
    return this.signIn({ email: `${account}@crewgrid.test`, password: DEMO_PASSWORD });
  }

  async listMail(recipient: string): Promise<Mail[]> {
    return (await this.createControlClient().get("/mail", { params: { recipient } })).data;
  }

  /** Returns the newest matching mail. A background task sends mail, so it arrives with a delay. */
  async waitForMail(recipient: string, subjectPattern = /./): Promise<Mail> {
    const deadline = performance.now() + MAIL_TIMEOUT_MS;
    while (performance.now() < deadline) {
      const mail = (await this.listMail(recipient)).findLast(({ subject }) =>
        subjectPattern.test(subject),
      );
      if (mail) {
        return mail;
      }
      await sleep(POLL_INTERVAL_MS);
    }
    throw new Error(`No mail to ${recipient} matched ${subjectPattern} in ${MAIL_TIMEOUT_MS} ms`);
  }

  async listPushes(userId: string): Promise<Push[]> {
    return (await this.createControlClient().get("/push", { params: { userId } })).data;
  }

  async advanceClock(seconds: number): Promise<void> {
    await this.createControlClient().post("/clock/advance", { seconds });
  }

  private async loadMember(accessToken: string, password: string): Promise<TestMember> {
    const client = this.createClient(accessToken);
    const { data: user } = await getMe({ client });
    return {
      id: user.id,
      name: user.profile?.name ?? "",
      email: user.email,
      password,
      accessToken,
      user,
      client,
    };
  }

  private createControlClient(): AxiosInstance {
    const baseURL = this.requireProcess().controlUrl;
    const client = axios.create({ baseURL, adapter: this.httpAdapter, proxy: false });
    client.interceptors.response.use(undefined, describeFailure);
    return client;
  }

  private requireProcess(): ServerProcess {
    if (!this.serverProcess) {
      throw new Error("TestServer was used before start() resolved");
    }
    return this.serverProcess;
  }
}
