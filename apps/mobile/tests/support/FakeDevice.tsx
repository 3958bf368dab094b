import { readFileSync } from "node:fs";
import type { ReactElement } from "react";
import { TextInput, View } from "react-native";

import { CV_PATH, PHOTO_PATH } from "../../../../tests/support/fixtureFiles";
import { consoleCrashReporter } from "../../dev/consoleCrashReporter";
import { createFakePushService } from "../../dev/createFakePushService";
import type {
  DatePickerProps,
  FileContent,
  HtmlPreviewProps,
  LocalImage,
  PlatformServices,
} from "../../platform/PlatformServices";
import { UiProvider } from "../../platform/phone/UiProvider";
import * as gestureViews from "../../platform/shared/gestureViews";
import { createMemoryStore } from "./createMemoryStore";
import { FakeFileSystem } from "./FakeFileSystem";
import { FakeNetwork } from "./FakeNetwork";
import { loadDocumentFonts } from "./loadDocumentFonts";
import { printWithChromium } from "./pdf";

/** A test picks a date with `fireEvent.changeText(input, "2027-03-01")`. */
function FakeDatePicker({
  value,
  onChange,
  accessibilityLabel,
  children,
}: DatePickerProps): ReactElement {
  return (
    <View>
      {children}
      <TextInput aria-label={accessibilityLabel} value={value ?? ""} onChangeText={onChange} />
    </View>
  );
}

/** The element's accessibility value is the HTML. */
function FakeHtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactElement {
  return <View aria-label={accessibilityLabel} aria-valuetext={html} />;
}

/** One phone: its storage, files and network outlive a restart of the app. */
export class FakeDevice {
  readonly network = new FakeNetwork();
  readonly fileSystem = new FakeFileSystem();
  readonly storage = createMemoryStore();
  readonly tokenStore = createMemoryStore();
  readonly push = createFakePushService();
  readonly sharedLinks: string[] = [];

  isPhotoAccessGranted = true;
  /** How many photos the user selects in the image picker. */
  selectedPhotoCount = 1;
  /** What the user selects in the document picker. */
  selectedDocuments: FileContent[] = [
    { name: "cv.pdf", type: "application/pdf", content: readFileSync(CV_PATH) },
  ];

  createServices(apiUrl: string): PlatformServices {
    const { network, fileSystem } = this;
    return {
      apiUrl,
      httpAdapter: network.httpAdapter,
      createWebSocket: network.createWebSocket,
      subscribeToConnectivity: network.subscribeToConnectivity,
      storage: this.storage,
      tokenStore: this.tokenStore,
      files: fileSystem.files,
      attachments: fileSystem.attachments,
      pickers: {
        requestPhotoPermission: async () => this.isPhotoAccessGranted,
        pickImages: async ({ maxCount }) =>
          Array.from({ length: Math.min(maxCount, this.selectedPhotoCount) }, () =>
            this.createPhoto(),
          ),
        pickDocuments: async () => this.selectedDocuments.map((file) => fileSystem.writeFile(file)),
      },
      pdfRenderer: {
        output: "file",
        renderPdf: async (document) => {
          const content = await printWithChromium(document);
          return fileSystem.writeFile({
            name: document.fileName,
            type: "application/pdf",
            content,
          });
        },
      },
      loadDocumentFonts,
      createLinkUrl: (path) => `https://app.crewgrid.test${path}`,
      shareLink: async (url) => {
        this.sharedLinks.push(url);
        return "shared";
      },
      push: this.push,
      browser: null,
      crashReporter: consoleCrashReporter,
      UiProvider,
      ...gestureViews,
      DatePicker: FakeDatePicker,
      HtmlPreview: FakeHtmlPreview,
    };
  }

  private createPhoto(): LocalImage {
    const content = readFileSync(PHOTO_PATH);
    const file = this.fileSystem.writeFile({ name: "photo.jpeg", type: "image/jpeg", content });
    return { ...file, width: 2_400, height: 1_600 };
  }
}
