import { onlineManager } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";

import { createProviders } from "../../../tests/support/createProviders";
import { usePreferences } from "../../usePreferences";
import { useImageRequest } from "../useImageRequest";

/** Returns a function that mounts the hook for one URL. Its instances share an account. */
async function createRenderer({ isDataSaverEnabled }: { isDataSaverEnabled: boolean }) {
  const wrapper = await createProviders();
  const preferences = renderHook(usePreferences, { wrapper }).result.current;
  act(() => void preferences.updatePreferences({ isDataSaverEnabled }));
  return (url = "/media/first") => renderHook(() => useImageRequest(url), { wrapper }).result;
}

describe("with the data saver on", () => {
  it("defers every image but the requested one", async () => {
    const renderRequest = await createRenderer({ isDataSaverEnabled: true });

    act(renderRequest("/media/first").current.requestImage);

    expect(renderRequest("/media/second").current.status).toBe("deferred");
  });

  it("does not defer a requested image again on another screen", async () => {
    const renderRequest = await createRenderer({ isDataSaverEnabled: true });

    act(renderRequest().current.requestImage);

    expect(renderRequest().current.status).toBe("requested");
  });
});

describe("after a failed download", () => {
  async function renderFailedRequest() {
    const request = (await createRenderer({ isDataSaverEnabled: false }))();
    act(request.current.reportFailure);
    return request;
  }

  it("reports the failure", async () => {
    expect((await renderFailedRequest()).current.status).toBe("failed");
  });

  it("requests the image again when connectivity returns", async () => {
    onlineManager.setOnline(false);
    const request = await renderFailedRequest();

    act(() => onlineManager.setOnline(true));

    expect(request.current.status).toBe("requested");
  });
});
