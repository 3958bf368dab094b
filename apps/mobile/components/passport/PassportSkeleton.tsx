import type { ReactElement } from "react";

import { radius, sizes } from "../../theme/tokens";
import { RowsSkeleton } from "../skeletons/RowsSkeleton";
import { SkeletonBlock } from "../skeletons/Skeleton";
import { Column } from "../ui/Stack";

export function PassportSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock height={sizes.smallControl} borderRadius={radius.pill} />
      <Column align="center">
        <SkeletonBlock width="94%" height={480} />
      </Column>
      <RowsSkeleton count={2} leading="square" />
    </>
  );
}
