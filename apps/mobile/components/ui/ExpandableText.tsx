import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { truncateText } from "../../utils/text";
import { LinkedText } from "./LinkedText";
import { Text, type TextProps } from "./Text";

type ExpandableTextProps = Omit<TextProps, "children"> & { text: string; maxLength?: number };

/** Long text truncated after a word, with an inline "more" that shows the rest. */
export function ExpandableText({
  text,
  maxLength = 200,
  ...textProps
}: ExpandableTextProps): ReactElement {
  const { t } = useTranslation();
  // Holds the text, not a flag, so that a recycled list cell starts collapsed for its next item.
  const [expandedText, setExpandedText] = useState<string>();
  const visibleText = expandedText === text ? text : truncateText(text, maxLength);
  return (
    <LinkedText
      {...textProps}
      text={visibleText}
      suffix={
        visibleText !== text && (
          <>
            {"… "}
            <Text
              role="button"
              aria-label={t("common.showMore")}
              variant={textProps.variant}
              weight="semibold"
              color="primary"
              onPress={() => setExpandedText(text)}
            >
              {t("common.more")}
            </Text>
          </>
        )
      }
    />
  );
}
