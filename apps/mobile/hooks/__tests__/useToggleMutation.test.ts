import { act, renderHook, waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";

import { createProviders } from "../../tests/support/createProviders";
import { useToggleMutation } from "../useToggleMutation";

it.each([
  { outcomes: ["accepted"], expectedValue: true },
  { outcomes: ["failed"], expectedValue: false },
  { outcomes: ["accepted", "failed"], expectedValue: true },
  { outcomes: ["failed", "failed"], expectedValue: false },
  { outcomes: ["failed", "failed", "accepted"], expectedValue: true },
])(
  "ends as $expectedValue, like the server, when rapid taps are $outcomes",
  async ({ outcomes, expectedValue }) => {
    const remainingOutcomes = [...outcomes];
    const updateCache = jest.fn();
    let releaseResponses: () => void;
    const release = new Promise<void>((resolve) => (releaseResponses = resolve));
    async function send() {
      await release;
      if (remainingOutcomes.shift() === "failed") {
        throw new AxiosError("Network Error");
      }
    }
    const { result } = renderHook(() => useToggleMutation({ scopeId: "like", send, updateCache }), {
      wrapper: await createProviders(),
    });

    for (const index of outcomes.keys()) {
      await act(async () => result.current.mutate(index % 2 === 0));
    }
    await act(async () => releaseResponses());
    await waitFor(() => expect(result.current.isSuccess || result.current.isError).toBe(true));

    expect(updateCache).toHaveBeenLastCalledWith(expectedValue);
  },
);
