import Ellipsis from "lucide-react-native/icons/ellipsis";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ColorName } from "../../theme/colors";
import { ActionSheet, type ActionSheetProps } from "./ActionSheet";
import { IconButton } from "./IconButton";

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
