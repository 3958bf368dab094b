import { tokenize } from "linkifyjs";
import type { ReactElement, ReactNode } from "react";

import { openWebPage } from "../../utils/openWebPage";
import { Text, type TextProps } from "./Text";

// Text such as "M.Sc" or "rig.Now" also parses as a domain, so a link needs one of these prefixes.
const WEB_ADDRESS_PREFIX = /^(https?:\/\/|www\.)/i;

type LinkedTextProps = Omit<TextProps, "children"> & {
  text: string;
  /** Inline content after the text. */
  suffix?: ReactNode;
};

/** A member's text, in which web addresses open on a press. */
export function LinkedText({ text, suffix, ...textProps }: LinkedTextProps): ReactElement {
  const linkColor = textProps.color === "onPrimary" ? "onPrimary" : "primary";
  return (
    <Text {...textProps}>
      {tokenize(text).map((token, index) =>
        token.t === "url" && WEB_ADDRESS_PREFIX.test(token.v) ? (
          <Text
            key={index}
            role="link"
            variant={textProps.variant}
            color={linkColor}
            style={{ textDecorationLine: "underline" }}
            onPress={() => void openWebPage(token.toHref("https"))}
          >
            {token.v}
          </Text>
        ) : (
          token.v
        ),
      )}
      {suffix}
    </Text>
  );
}
