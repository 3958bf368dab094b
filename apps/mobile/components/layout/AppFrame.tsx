import type { ReactElement, ReactNode } from "react";

import { ThemeProvider } from "../../theme/ThemeProvider";
import { useIsWideWindow } from "../../theme/useIsWideWindow";
import { Column, Row } from "../ui/Stack";
import { Sidebar } from "./Sidebar";

/** Wraps the signed-in stack, so that the sidebar of a wide window stays beside pushed screens. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const isWideWindow = useIsWideWindow();
  return (
    <Row fill align="stretch">
      {isWideWindow && (
        <ThemeProvider appearance="dark">
          <Sidebar />
        </ThemeProvider>
      )}
      <Column fill>{children}</Column>
    </Row>
  );
}
