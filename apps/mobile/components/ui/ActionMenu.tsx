import type { LucideIcon } from "lucide-react-native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "../../theme/colors";
import { sizes, spacing } from "../../theme/tokens";
import { IconButton } from "./IconButton";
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

type ActionSheetProps = Pick<SheetProps, "isOpen" | "onClose" | "title"> & {
  /** `false` entries are skipped, so a caller can write `isAuthor && {…}`. */
  actions: readonly (MenuAction | false)[];
};

/** A sheet of actions that the caller opens, for example on a long press. */
export function ActionSheet({ actions, isOpen, onClose, title }: ActionSheetProps): ReactElement {
  const chosenActionRef = useRef<MenuAction>(undefined);

  // iOS dismisses whatever a closing modal presents, so the action runs after the sheet unmounts.
  useEffect(() => {
    if (isOpen) return;
    chosenActionRef.current?.onPress();
    chosenActionRef.current = undefined;
  }, [isOpen]);

  function chooseAction(action: MenuAction): void {
    chosenActionRef.current = action;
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
              onPress={() => chooseAction(action)}
              style={[styles.action, action.isDisabled && styles.disabled]}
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

type ActionMenuProps = Pick<ActionSheetProps, "actions"> & {
  /** The sheet's title and the button's label. Defaults to "More options". */
  title?: string;
  color?: ColorName;
};

/** The three-dot button together with its sheet. */
export function ActionMenu({ actions, title, color }: ActionMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = title ?? t("common.moreOptions");
  return (
    <>
      <IconButton icon={Ellipsis} label={label} color={color} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        actions={actions}
      />
    </>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: sizes.header, flexDirection: "row", alignItems: "center", gap: spacing.md },
  label: { flex: 1 },
  disabled: { opacity: 0.5 },
});
