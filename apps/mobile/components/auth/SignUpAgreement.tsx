import { Link } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { Trans } from "react-i18next";

import { createThemedStyles } from "../../theme/createThemedStyles";
import type { LegalPage } from "../legal/legalPages";
import { Text } from "../ui/Text";

function LegalLink({ page, children }: { page: LegalPage; children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Link href={`/legal/${page}`} style={styles.link}>
      {children}
    </Link>
  );
}

export function SignUpAgreement(): ReactElement {
  return (
    <Text variant="caption" color="secondary">
      <Trans
        i18nKey="auth.signUp.agreement"
        components={{
          terms: <LegalLink page="terms" />,
          privacy: <LegalLink page="privacy" />,
          rules: <LegalLink page="community-rules" />,
        }}
      />
    </Text>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  link: { color: tones.primary.foreground, textDecorationLine: "underline" },
}));
