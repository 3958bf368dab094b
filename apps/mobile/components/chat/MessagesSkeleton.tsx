import type { ReactElement } from "react";

import { SkeletonBlock } from "../skeletons/Skeleton";
import { Column } from "../ui/Stack";
import { BUBBLE_RADIUS } from "./MessageBubble";

const BUBBLES = [
  { align: "flex-start", width: "70%", height: 62 },
  { align: "flex-start", width: "45%", height: 40 },
  { align: "flex-end", width: "60%", height: 40 },
  { align: "flex-end", width: "75%", height: 62 },
  { align: "flex-start", width: "55%", height: 40 },
] as const;

export function MessagesSkeleton(): ReactElement {
  return (
    <Column gap="sm">
      {BUBBLES.map(({ align, ...size }, index) => (
        <Column key={index} align={align}>
          <SkeletonBlock {...size} borderRadius={BUBBLE_RADIUS} />
        </Column>
      ))}
    </Column>
  );
}
