import type { ReactElement } from "react";

import { Card } from "../ui/Card";
import { Column } from "../ui/Stack";
import { IdentitySkeleton, type ListSkeletonProps } from "./RowsSkeleton";
import { SkeletonBlock } from "./Skeleton";

export function CardsSkeleton({ count = 3, leading }: ListSkeletonProps): ReactElement {
  return (
    <Column gap="md">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <IdentitySkeleton leading={leading} />
          <SkeletonBlock />
          <SkeletonBlock width="92%" />
          <SkeletonBlock width="56%" />
        </Card>
      ))}
    </Column>
  );
}
