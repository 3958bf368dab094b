import ChevronDown from "lucide-react-native/icons/chevron-down";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "../ui/Chip";
import { Sheet } from "../ui/Sheet";
import { type OrganizationKind, OrganizationOptions } from "./OrganizationOptions";
import { TRAIT_ICONS } from "./traitIcons";

type OrganizationFilterChipProps = {
  kind: OrganizationKind;
  value: string | undefined;
  onChange: (value: string | undefined) => void;
};

/** A filter like `FilterChip`, whose value is any name and not one of a fixed list. */
export function OrganizationFilterChip({
  kind,
  value,
  onChange,
}: OrganizationFilterChipProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`search.filters.${kind}`);

  function selectName(name: string): void {
    setIsOpen(false);
    onChange(name);
  }

  if (value !== undefined) {
    return (
      <Chip
        isSelected
        icon={TRAIT_ICONS[kind]}
        label={value}
        accessibilityLabel={t("common.clearNamed", { name: value })}
        trailingIcon={X}
        onPress={() => onChange(undefined)}
      />
    );
  }
  return (
    <>
      <Chip label={label} trailingIcon={ChevronDown} onPress={() => setIsOpen(true)} />
      <Sheet isFullHeight title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <OrganizationOptions kind={kind} onSelect={selectName} />
      </Sheet>
    </>
  );
}
