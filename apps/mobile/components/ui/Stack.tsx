import type { ReactElement } from "react";
import { type FlexStyle, View, type ViewProps } from "react-native";

import { spacing } from "../../theme/tokens";

type StackProps = ViewProps & {
  gap?: keyof typeof spacing;
  align?: FlexStyle["alignItems"];
  justify?: FlexStyle["justifyContent"];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
  wrap?: boolean;
};

export function Column({
  gap,
  align,
  justify,
  fill,
  wrap,
  style,
  ...viewProps
}: StackProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify },
        fill && { flex: 1 },
        wrap && { flexWrap: "wrap" },
        style,
      ]}
    />
  );
}

export function Row({ align = "center", style, ...stackProps }: StackProps): ReactElement {
  return <Column {...stackProps} align={align} style={[{ flexDirection: "row" }, style]} />;
}
