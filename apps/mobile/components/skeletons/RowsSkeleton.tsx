import type { ReactElement } from "react";

import { radius, spacing } from "../../theme/tokens";
import { RowGroup } from "../ui/RowGroup";
import { Column, Row } from "../ui/Stack";
import { SkeletonBlock } from "./Skeleton";

export type ListSkeletonProps = {
  count?: number;
  /** `circle` stands for an avatar, `square` for a logo or an icon tile. */
  leading?: "circle" | "square";
};

export function IdentitySkeleton({
  leading = "circle",
}: Pick<ListSkeletonProps, "leading">): ReactElement {
  return (
    <Row gap="md">
      <SkeletonBlock
        width={40}
        height={40}
        borderRadius={leading === "circle" ? radius.pill : radius.md}
      />
      <Column fill gap="sm">
        <SkeletonBlock width="45%" />
        <SkeletonBlock width="70%" height={10} />
      </Column>
    </Row>
  );
}

export function RowsSkeleton({ count = 6, leading }: ListSkeletonProps): ReactElement {
  return (
    <RowGroup>
      {Array.from({ length: count }, (_, index) => (
        <Column key={index} style={{ paddingVertical: spacing.md }}>
          <IdentitySkeleton leading={leading} />
        </Column>
      ))}
    </RowGroup>
  );
}
