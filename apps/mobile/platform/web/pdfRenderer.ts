import type { PdfRenderer } from "../PlatformServices";

const PRINT_FRAME_ID = "print-frame";

function loadPrintFrame(html: string): Promise<HTMLIFrameElement> {
  // A frame stays until the next print, because some browsers return from `print()` at once.
  document.getElementById(PRINT_FRAME_ID)?.remove();

  const frame = document.createElement("iframe");
  frame.id = PRINT_FRAME_ID;
  frame.sandbox.add("allow-same-origin", "allow-modals");
  frame.style.cssText = "position: fixed; width: 0; height: 0; visibility: hidden";
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.addEventListener("load", () => resolve(frame));
    document.body.append(frame);
  });
}

export const pdfRenderer: PdfRenderer = {
  output: "print-dialog",

  async printDocument({ html }) {
    const frame = await loadPrintFrame(html);
    await frame.contentDocument?.fonts.ready;
    frame.contentWindow?.print();
  },
};
