import type { ReactElement } from "react";
import { View } from "react-native";

import { useApplicationQuery } from "../../hooks/applications/applicationQueries";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { ScreenFooter } from "../layout/ScreenFooter";
import { QueryView } from "../states/QueryView";
import { ApplicationView } from "./ApplicationView";
import { canChangeStatus, StatusFooter } from "./StatusFooter";

/** The open applicant, beside the list on a wide window. */
export function ApplicantPane({
  applicationId,
  hasFooter,
}: {
  applicationId: string;
  hasFooter: boolean;
}): ReactElement {
  const styles = useStyles();
  const query = useApplicationQuery(applicationId);
  return (
    <View style={styles.pane}>
      <QueryView query={query}>
        {(application) => (
          <>
            <ApplicationView application={application} />
            {hasFooter && canChangeStatus(application) && (
              <ScreenFooter>
                <StatusFooter application={application} />
              </ScreenFooter>
            )}
          </>
        )}
      </QueryView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pane: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.border },
}));
