import { listReportCases, type ReportTargetType, zReportTargetType } from "@crewgrid/api-client";
import { fireEvent, screen } from "@testing-library/react-native";

import { hideContent, REPORT_REASON, reportContent } from "../../../tests/support/moderation";
import { pressButton, pressControl, renderApp, setUpServer, type TestMember } from "./support";
import { layOutMessageList } from "./support/chat";
import { createReportTargets, TARGET_TEXT } from "./support/reportTargets";

const server = setUpServer();

async function openTarget(member: TestMember, path: string) {
  await renderApp(server, { member, path });
  if (path.startsWith("/messages/")) await layOutMessageList();
}

async function openMenu(targetType: ReportTargetType) {
  switch (targetType) {
    case "message":
      return fireEvent(await screen.findByText(TARGET_TEXT), "longPress");
    case "company":
    case "profile":
      return pressButton("More options");
    default:
      return pressButton(new RegExp(`^${targetType} options$`, "i"));
  }
}

describe.each(zReportTargetType.options)("a %s", (targetType) => {
  it("can be reported from its screen", async () => {
    const { reader, targets } = await createReportTargets(server);
    const moderator = await server.createModerator();
    await openTarget(reader, targets[targetType].path);

    await openMenu(targetType);
    await pressButton(`Report ${targetType}`);
    await pressControl("radio", REPORT_REASON);
    await pressButton("Send report");
    await screen.findByText("Thanks. A moderator will review your report.");

    const { data } = await listReportCases({ client: moderator.client });
    expect(data.items[0]).toMatchObject({ targetType, targetId: targets[targetType].id });
  });

  it("is marked for its author once it is hidden", async () => {
    const { author, reader, targets } = await createReportTargets(server);
    const reportId = await reportContent(reader, targetType, targets[targetType].id);
    await hideContent(await server.createModerator(), reportId);

    await openTarget(author, targets[targetType].path);

    expect(await screen.findAllByText("Hidden by a moderator")).not.toHaveLength(0);
  });
});
