import { type Href, router } from "expo-router";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../ui/Button";
import { ListRow, type ListRowProps } from "../ui/ListRow";
import { Sheet } from "../ui/Sheet";

type SheetRowProps = Pick<ListRowProps, "icon" | "title" | "subtitle"> & {
  children: ReactNode;
  /** A button under Done that closes the sheet and opens another screen. */
  link?: { label: string; href: Href };
};

/** A row that summarizes some options, and opens them in a sheet. Each change applies at once. */
export function SheetRow({ children, link, ...rowProps }: SheetRowProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openLink(href: Href): void {
    setIsOpen(false);
    router.push(href);
  }

  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={rowProps.title}
        footer={
          <>
            <Button label={t("common.done")} onPress={() => setIsOpen(false)} />
            {link && (
              <Button variant="text" label={link.label} onPress={() => openLink(link.href)} />
            )}
          </>
        }
      >
        <View>{children}</View>
      </Sheet>
    </>
  );
}
