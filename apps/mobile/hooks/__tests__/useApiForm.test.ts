import { act, renderHook, waitFor } from "@testing-library/react-native";
import { AxiosError, type AxiosResponse } from "axios";
import { randomUUID } from "node:crypto";
import Toast from "react-native-toast-message";
import { z } from "zod";

import { createProviders } from "../../tests/support/createProviders";
import { FakeDevice } from "../../tests/support/FakeDevice";
import { useApiForm } from "../useApiForm";

const schema = z.object({ title: z.string(), text: z.string() });
const timeoutError = new AxiosError("Timeout", AxiosError.ETIMEDOUT);

function createRefusal(fields: Record<string, string>) {
  const error = {
    code: "validation_failed",
    message: "Refused",
    requestId: randomUUID(),
    details: { fields },
  };
  return new AxiosError("Refused", "", undefined, null, {
    status: 422,
    data: { error },
  } as AxiosResponse);
}

async function renderForm({
  device = new FakeDevice(),
  send = jest.fn().mockResolvedValue({}),
  defaultValues = { title: "", text: "" },
} = {}) {
  const { result } = renderHook(
    () => useApiForm({ schema, defaultValues, draftKey: "post", send }),
    { wrapper: await createProviders(device) },
  );
  return {
    form: result.current.form,
    send,
    enterText: (text: string) => act(() => result.current.form.setValue("text", text)),
    submitForm: async (tapCount = 1) => {
      await act(async () => Array.from({ length: tapCount }, () => result.current.submit()));
      await waitFor(() => expect(result.current.isSubmitting).toBe(false));
    },
  };
}

function countIdempotencyKeys(send: jest.Mock) {
  expect(send).toHaveBeenCalledTimes(2);
  return new Set(send.mock.calls.map(([, request]) => request.headers["Idempotency-Key"])).size;
}

it("sends one request for a double tap", async () => {
  const { send, submitForm } = await renderForm();

  await submitForm(2);

  expect(send).toHaveBeenCalledTimes(1);
});

describe("a refusal", () => {
  it("is shown on the field that it names", async () => {
    const { form, submitForm } = await renderForm({
      send: jest.fn().mockRejectedValue(createRefusal({ text: "Too long" })),
    });

    await submitForm();

    expect(form.getFieldState("text").error?.message).toBe("Too long");
  });

  it("is shown as a toast when the form has no such field", async () => {
    const showToast = jest.spyOn(Toast, "show");
    const { submitForm } = await renderForm({
      send: jest.fn().mockRejectedValue(createRefusal({ file: "Not a PDF" })),
    });

    await submitForm();

    expect(showToast).toHaveBeenCalledWith(expect.objectContaining({ text1: "Not a PDF" }));
  });
});

describe("the draft", () => {
  it("restores only the fields that the user changed", async () => {
    const device = new FakeDevice();
    (await renderForm({ device })).enterText("Unsent");

    const { form } = await renderForm({
      device,
      defaultValues: { title: "Edited elsewhere", text: "" },
    });

    expect(form.getValues()).toEqual({ title: "Edited elsewhere", text: "Unsent" });
  });

  it("is not what reset() returns to", async () => {
    const device = new FakeDevice();
    (await renderForm({ device })).enterText("Unsent");
    const { form } = await renderForm({ device });

    act(() => form.reset());

    expect(form.getValues("text")).toBe("");
  });

  it("is deleted after a successful submit", async () => {
    const device = new FakeDevice();
    const { enterText, submitForm } = await renderForm({ device });
    enterText("Sent");

    await submitForm();

    expect((await renderForm({ device })).form.getValues("text")).toBe("");
  });
});

describe("the idempotency key", () => {
  it("is the same for a retry after a restart", async () => {
    const options = { device: new FakeDevice(), send: jest.fn().mockRejectedValue(timeoutError) };
    const { enterText, submitForm } = await renderForm(options);
    enterText("First");
    await submitForm();

    await (await renderForm(options)).submitForm();

    expect(countIdempotencyKeys(options.send)).toBe(1);
  });

  it("changes when a value changes", async () => {
    const { send, enterText, submitForm } = await renderForm({
      send: jest.fn().mockRejectedValue(timeoutError),
    });
    await submitForm();

    enterText("Second");
    await submitForm();

    expect(countIdempotencyKeys(send)).toBe(2);
  });
});
