import type { LucideIcon } from "lucide-react-native";
import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../theme/tokens";
import { IconTile } from "./IconTile";
import { Sheet, type SheetProps } from "./Sheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type MenuAction = {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

export type ActionSheetProps = Pick<SheetProps, "isOpen" | "onClose" | "title"> & {
  /** `false` entries are skipped, so a caller can write `isAuthor && {…}`. */
  actions: readonly (MenuAction | false)[];
};

/** A sheet of actions that the caller opens, for example on a long press. */
export function ActionSheet({ actions, isOpen, onClose, title }: ActionSheetProps): ReactElement {
  const selectedActionRef = useRef<MenuAction>(undefined);

  // iOS dismisses whatever a closing modal presents, so the action runs after the sheet unmounts.
  useEffect(() => {
    if (isOpen) return;
    selectedActionRef.current?.onPress();
    selectedActionRef.current = undefined;
  }, [isOpen]);

  function selectAction(action: MenuAction): void {
    selectedActionRef.current = action;
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <Touchable
              key={action.label}
              disabled={action.isDisabled}
              isDimmed={action.isDisabled}
              onPress={() => selectAction(action)}
              style={styles.action}
            >
              <IconTile
                icon={action.icon}
                size={36}
                tone={action.isDestructive ? "error" : "neutral"}
              />
              <Text
                weight="medium"
                color={action.isDestructive ? "error" : "default"}
                style={styles.label}
              >
                {action.label}
              </Text>
            </Touchable>
          ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: sizes.header, flexDirection: "row", alignItems: "center", gap: spacing.md },
  label: { flex: 1 },
});
