import Search from "lucide-react-native/icons/search";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { useOrganizationSuggestions } from "../../hooks/profiles/useOrganizationSuggestions";
import { useOwnProfileQuery } from "../../hooks/profiles/useOwnProfileQuery";
import { MAX_NAME_LENGTH } from "../../utils/validation";
import { ListRow } from "../ui/ListRow";
import { SearchField } from "../ui/SearchField";
import { Text } from "../ui/Text";
import { TRAIT_ICONS } from "./traitIcons";

export type OrganizationKind = "employer" | "school";

function useOwnOrganizationNames(kind: OrganizationKind): string[] {
  const { data: profile } = useOwnProfileQuery();
  const names =
    kind === "employer"
      ? profile?.experiences.map(({ employer }) => employer)
      : profile?.educations.map(({ school }) => school);
  return names ?? [];
}

type OrganizationOptionsProps = { kind: OrganizationKind; onSelect: (name: string) => void };

/** Offers the member's own employers or schools, and matching names once they type. */
export function OrganizationOptions({ kind, onSelect }: OrganizationOptionsProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const typedName = text.trim();
  const ownNames = useOwnOrganizationNames(kind);
  const matchingNames = useOrganizationSuggestions(kind, text).map(({ label }) => label);
  const names = [...new Set(typedName ? matchingNames : ownNames)];
  return (
    <>
      <SearchField
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => typedName && onSelect(typedName)}
        maxLength={MAX_NAME_LENGTH}
        placeholder={t(`search.organizations.${kind}.placeholder`)}
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        {names.map((name) => (
          <ListRow
            key={name}
            icon={TRAIT_ICONS[kind]}
            title={name}
            subtitle={ownNames.includes(name) ? t("search.organizations.onYourProfile") : null}
            hasChevron={false}
            onPress={() => onSelect(name)}
          />
        ))}
        {typedName !== "" && !names.includes(typedName) && (
          <ListRow
            icon={Search}
            tone="neutral"
            title={t("search.organizations.useTypedName", { name: typedName })}
            hasChevron={false}
            onPress={() => onSelect(typedName)}
          />
        )}
        {typedName === "" && names.length === 0 && (
          <Text color="secondary">{t(`search.organizations.${kind}.hint`)}</Text>
        )}
      </ScrollView>
    </>
  );
}
